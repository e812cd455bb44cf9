import { openAsBlob } from "node:fs";
import path from "node:path";
import type {
  Document,
  FieldInput,
  FieldList,
  MarkupInput,
  PartyInput,
  SessionResponse,
} from "@/api/generated/types.gen";
import type { DevServer } from "./devServer";
import { type HttpMethod, sendRequest } from "./http";
import { MARIA, SAM } from "./people";
import { getSamplePath } from "./samples";

export const DEFAULT_TITLE = "Offer, 48 Alder Lane";

type DraftOptions = {
  title?: string;
  /** Paths of PDFs. The default is the 3-page purchase offer. */
  files?: string[];
  /** The default is the detected fields, limited to those of `parties` if given. */
  fields?: FieldInput[];
  markups?: MarkupInput[];
  parties?: PartyInput[];
};

export type SendOptions = DraftOptions & { signBy?: string };

/** Calls the API as a signed-in agent, to arrange and inspect what a test does not do on screen. */
export class AgentClient {
  private constructor(
    private readonly serverUrl: string,
    readonly email: string,
    readonly token: string,
  ) {}

  static async signIn(
    server: Pick<DevServer, "url" | "waitForCode">,
    email: string,
  ): Promise<AgentClient> {
    await sendRequest("POST", `${server.url}/auth/code/request`, { email });
    const code = await server.waitForCode(email);
    const { token } = await sendRequest<SessionResponse>(
      "POST",
      `${server.url}/auth/code/verify`,
      { email, code },
    );
    return new AgentClient(server.url, email, token);
  }

  request<Result>(
    method: HttpMethod,
    route: string,
    body?: object,
  ): Promise<Result> {
    return sendRequest(method, this.serverUrl + route, body, this.token);
  }

  getDocument(documentId: string): Promise<Document> {
    return this.request("GET", `/documents/${documentId}`);
  }

  async createDraft(options: DraftOptions = {}): Promise<Document> {
    const { markups, parties } = options;
    const { id } = await this.uploadFiles(options);
    const fields = options.fields ?? (await this.detectFields(id, parties));
    await this.request("PUT", `/documents/${id}/fields`, { fields, markups });
    if (parties)
      await this.request("PUT", `/documents/${id}/parties`, { parties });
    return this.getDocument(id);
  }

  async sendDocument({
    signBy,
    ...options
  }: SendOptions = {}): Promise<Document> {
    const { id } = await this.createDraft({
      parties: [MARIA, SAM],
      ...options,
    });
    return this.request("POST", `/documents/${id}/send`, {
      signBy,
      timeZone: "America/Toronto",
    });
  }

  private async uploadFiles({
    title = DEFAULT_TITLE,
    files = [getSamplePath("purchase-offer.pdf")],
  }: DraftOptions): Promise<Document> {
    const form = new FormData();
    form.append("title", title);
    for (const file of files) {
      form.append(
        "file",
        await openAsBlob(file, { type: "application/pdf" }),
        path.basename(file),
      );
    }
    return this.request("POST", "/documents", form);
  }

  private async detectFields(
    documentId: string,
    parties?: PartyInput[],
  ): Promise<FieldInput[]> {
    await this.request("POST", `/documents/${documentId}/detect`);
    const { fields } = await this.request<FieldList>(
      "GET",
      `/documents/${documentId}/fields`,
    );
    if (!parties) return fields;
    return fields.filter((field) =>
      parties.some(
        ({ role, roleIndex }) =>
          role === field.role && roleIndex === field.roleIndex,
      ),
    );
  }
}
