import { once } from "node:events";
import { createServer, type IncomingMessage, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { URL } from "node:url";
import type { ErrorBody } from "@/api/generated/types.gen";
import { buildAgent, buildDocumentList } from "./builders";

export type RecordedRequest = {
  /** Such as "GET /documents". */
  route: string;
  query: Record<string, string>;
  authorization: string | undefined;
  // biome-ignore lint/suspicious/noExplicitAny: each test knows the shape of its own requests
  body: any;
};

type Responder = object | null | ((request: RecordedRequest) => unknown);

class ErrorResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

/** Closes the connection without a response. */
export const NETWORK_FAILURE = {};

export function buildErrorResponse(status: number, body: ErrorBody | string) {
  return new ErrorResponse(status, body);
}

export const UNAUTHENTICATED = buildErrorResponse(401, {
  code: "unauthenticated",
  message: "Sign in again.",
});

const runningServers: Server[] = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

async function readRequest(message: IncomingMessage): Promise<RecordedRequest> {
  const url = new URL(message.url ?? "", "http://127.0.0.1");
  const text = Buffer.concat(
    await message.toArray().catch(() => []),
  ).toString();
  return {
    route: `${message.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    authorization: message.headers.authorization,
    body: text ? JSON.parse(text) : undefined,
  };
}

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;

/** A loopback HTTP server that starts with an account and no documents. It stops after the test. */
export async function startFakeApi() {
  const requests: RecordedRequest[] = [];
  const responders = new Map<string, Responder>([
    ["GET /account", buildAgent()],
    ["GET /documents", buildDocumentList([])],
    ["PUT /account/device-token", null],
  ]);

  function getResult(request: RecordedRequest): unknown {
    const responder = responders.get(request.route);
    if (responder === undefined) {
      return buildErrorResponse(404, {
        code: "not_found",
        message: `No responder for ${request.route}`,
      });
    }
    return typeof responder === "function" ? responder(request) : responder;
  }

  const server = createServer(async (message, response) => {
    const request = await readRequest(message);
    requests.push(request);
    const result = await getResult(request);
    if (result === NETWORK_FAILURE) response.destroy();
    else if (result instanceof ErrorResponse)
      response.writeHead(result.status).end(JSON.stringify(result.body));
    else if (result) response.writeHead(200).end(JSON.stringify(result));
    else response.writeHead(204).end();
  });
  runningServers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** `responder` is, or returns, a JSON body, null (204), an error response or `NETWORK_FAILURE`. */
    on(route: string, responder: Responder) {
      responders.set(route, responder);
    },
    getRequests: (route: string) =>
      requests.filter((request) => request.route === route),
  };
}
