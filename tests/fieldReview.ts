import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import type {
  Document,
  Field,
  FieldList,
  Markup,
} from "@/api/generated/types.gen";
import type { Point } from "@/services/fields/geometry";
import { buildDocument } from "./builders";
import type { DeviceDouble } from "./doubles/device";
import { buildDraft, buildPageImages } from "./draftBuilders";
import { type RecordedRequest, startFakeApi } from "./fakeApi";
import { renderApp } from "./renderApp";

export const DOCUMENT_PATH = "/documents/document-1";

type DraftApiOptions = {
  fields?: Partial<Field>[];
  markups?: Markup[];
  document?: Partial<Document>;
};
export type DraftApi = Awaited<ReturnType<typeof startDraftApi>>;

/** A fake API with one draft, which stores the fields that are saved to it. */
export async function startDraftApi({
  fields = [],
  markups = [],
  document: overrides,
}: DraftApiOptions = {}) {
  const api = await startFakeApi();
  const document = buildDocument({
    status: "ready",
    parties: [],
    ...overrides,
  });
  let saved: FieldList = { ...buildDraft(...fields), markups };

  function saveFields({ body }: Pick<RecordedRequest, "body">) {
    saved = {
      ...buildDraft(...body.fields),
      markups: body.markups ?? saved.markups,
      rotations: body.rotations ?? saved.rotations,
    };
    return saved;
  }

  api.on(`GET ${DOCUMENT_PATH}`, document);
  api.on(`GET ${DOCUMENT_PATH}/pages`, {
    pages: buildPageImages(document.pageCount),
    urlsExpireAt: document.createdAt,
  });
  api.on(`POST ${DOCUMENT_PATH}/detect`, []);
  api.on(`GET ${DOCUMENT_PATH}/fields`, () => saved);
  api.on(`PUT ${DOCUMENT_PATH}/fields`, saveFields);

  return {
    ...api,
    saveFields,
    expectSaved: (expected: object) =>
      waitFor(() => expect(saved).toMatchObject(expected)),
  };
}

export async function renderViewerScreen(
  api: DraftApi,
  name: "FieldReview" | "DocumentPages",
  params = {},
  device?: DeviceDouble,
) {
  const app = await renderApp({
    api,
    device,
    route: { name, params: { documentId: "document-1", ...params } },
  });
  fireEvent(await screen.findByTestId("page-viewport"), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } },
  });
  return app;
}

export async function openFieldReview(options?: DraftApiOptions) {
  const api = await startDraftApi(options);
  const { device } = await renderViewerScreen(api, "FieldReview");
  await screen.findByRole("button", { name: "Add parties" });
  return { api, device };
}

export async function pressOption(
  role: "checkbox" | "radio" | "switch",
  name: string,
) {
  const option = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(option));
}

export async function runBoxAction(
  label: string | RegExp,
  actionName = "activate",
) {
  const box = await screen.findByLabelText(label);
  await act(async () =>
    fireEvent(box, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

/** Returns where a page is drawn, in screen points. */
export function getPageRect(page: number) {
  const { width, height, transform } = getAnimatedStyle(
    screen.getByTestId(`page-${page}`),
  );
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  return {
    x: translateX,
    y: translateY,
    w: width * scale,
    h: height * scale,
    zoom: scale,
  };
}

export function getScreenPoint(page: number, point: Point): Point {
  const { x, y, w, h } = getPageRect(page);
  return { x: x + point.x * w, y: y + point.y * h };
}

export function waitForZoom(zoom: number) {
  return waitFor(() => expect(getPageRect(1).zoom).toBe(zoom));
}

export async function fireGesture(testId: string, events: object[]) {
  // Gesture Handler installs the callbacks of the latest render in an immediate.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Fires a tap or a long press. */
export function touchAt(testId: string, point: Point) {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  return fireGesture(
    testId,
    states.map((state) => ({ state, ...point })),
  );
}

export function dragBetween(
  from: Point,
  to: Point,
  endState: State = State.END,
) {
  const translation = {
    translationX: to.x - from.x,
    translationY: to.y - from.y,
  };
  return fireGesture("page-pan", [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from, translationX: 0, translationY: 0 },
    { ...to, ...translation },
    { state: endState, ...to, ...translation, velocityX: 0, velocityY: 0 },
  ]);
}
