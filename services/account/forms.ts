import * as z from "zod";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { emailAddressSchema } from "@/services/emailAddress";

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_PHONE_LENGTH = 40;

function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const signInSchema = z.object({
  email: emailAddressSchema,
  password: z.string(),
});

export const profileSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH).min(
    1,
    "Enter your name, so clients know who is writing.",
  ),
  brokerage: createLineSchema(MAX_NAME_LENGTH),
  phone: createLineSchema(MAX_PHONE_LENGTH),
});

export const passwordChangeSchema = z.object({
  currentPassword: z.string(),
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
});

export type SignInValues = z.infer<typeof signInSchema>;
export type PasswordChangeValues = z.infer<typeof passwordChangeSchema>;
