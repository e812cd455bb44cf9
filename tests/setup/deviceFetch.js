// Installs the device's JavaScript network stack, which differs from Node's in
// AbortSignal, FormData and error types. Only the native module is replaced, by node:http.
const http = require("node:http");

const {
  AbortController,
  AbortSignal,
} = require("abort-controller/dist/abort-controller");
Object.assign(globalThis, { AbortController, AbortSignal });
globalThis.FormData =
  require("react-native/Libraries/Network/FormData").default;
jest.requireActual("expo/src/winter/FormData").installFormDataPatch(FormData);
require("expo/src/winter/AbortSignal").installAbortSignalPatch(AbortSignal);
const { Headers, Request, Response } = require("whatwg-fetch");
Object.assign(globalThis, { Headers, Request, Response });

const responseMembers = {
  get status() {
    return this.message.statusCode;
  },
  get statusText() {
    return this.message.statusMessage;
  },
  get _rawHeaders() {
    return Object.entries(this.message.headers);
  },
  get url() {
    return this.requestUrl;
  },
  get redirected() {
    return false;
  },
  async startStreaming() {
    return new Uint8Array(this.content);
  },
  cancelStreaming() {},
  async arrayBuffer() {
    return new Uint8Array(this.content).buffer;
  },
  async text() {
    return this.content.toString();
  },
};

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    const message = await new Promise((resolve, reject) => {
      const options = {
        method,
        headers: Object.fromEntries(headers),
        agent: false,
      };
      this.request = http.request(url, options, resolve);
      this.request.on("error", (error) => reject(new Error(error.message)));
      this.request.end(body && Buffer.from(body));
    });
    const content = Buffer.concat(await message.toArray());
    return Object.assign(this.response, { message, requestUrl: url, content });
  }

  cancel() {
    this.request?.destroy(new Error("Request was canceled"));
  }
}

// jest-expo has already loaded FetchResponse, so its base class is modified instead of replaced.
const { ExpoFetchModule } = require("expo/src/winter/fetch/ExpoFetchModule");
Object.defineProperties(
  ExpoFetchModule.NativeResponse.prototype,
  Object.getOwnPropertyDescriptors(responseMembers),
);
ExpoFetchModule.NativeRequest = NativeRequest;
