import * as z from "zod";

const DEVELOPMENT_API_URL = "http://localhost:8787";

/** Each variant has its own identifiers, so all three can be installed on one phone. */
const VARIANTS = {
  development: {
    name: "Curbsign Dev",
    scheme: "curbsign-dev",
    idSuffix: ".dev",
  },
  preview: {
    name: "Curbsign Preview",
    scheme: "curbsign-preview",
    idSuffix: ".preview",
  },
  production: { name: "Curbsign", scheme: "curbsign", idSuffix: "" },
};

const environmentSchema = z
  .object({
    APP_VARIANT: z
      .enum(["development", "preview", "production"])
      .default("development"),
    CURBSIGN_API_URL: z
      .url({ protocol: /^https?$/ })
      .default(DEVELOPMENT_API_URL),
    CURBSIGN_APPLICATION_ID: z.string().default("app.curbsign"),
    CURBSIGN_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
    GOOGLE_SERVICES_JSON: z.string().optional(),
  })
  .refine(
    ({ APP_VARIANT, CURBSIGN_API_URL }) =>
      APP_VARIANT === "development" || CURBSIGN_API_URL.startsWith("https://"),
    {
      path: ["CURBSIGN_API_URL"],
      error: "Preview and production builds require an https URL",
    },
  );

type BuildSettings = {
  name: string;
  scheme: string;
  applicationId: string;
  buildNumber: number;
  apiUrl: string;
  allowsCleartext: boolean;
  googleServicesFile: string | undefined;
};

export function readBuildSettings(
  environment: Record<string, string | undefined>,
): BuildSettings {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(z.prettifyError(error));

  const { name, scheme, idSuffix } = VARIANTS[variables.APP_VARIANT];
  return {
    name,
    scheme,
    applicationId: variables.CURBSIGN_APPLICATION_ID + idSuffix,
    buildNumber: variables.CURBSIGN_BUILD_NUMBER,
    apiUrl: variables.CURBSIGN_API_URL,
    allowsCleartext: variables.APP_VARIANT === "development",
    googleServicesFile: variables.GOOGLE_SERVICES_JSON,
  };
}
