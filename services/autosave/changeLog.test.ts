import { FIELD_LOG_FORMAT } from "@/services/fields/changeLogFormat";
import { createDraft } from "@/services/fields/draft";
import { PARTY_LOG_FORMAT } from "@/services/parties/changeLogFormat";
import { createFilesDouble, type FilesDouble } from "@/tests/doubles/files";
import { BUYER_1, buildDraft, buildMarkup } from "@/tests/draftBuilders";
import { ChangeLog, countUnsavedDrafts } from "./changeLog";

let files: FilesDouble;

beforeEach(() => {
  files = createFilesDouble();
});

const buildFields = (...fields) => createDraft(buildDraft(...fields));

function buildForm(name: string, email = "", copyRecipients = []) {
  return {
    parties: [{ ...BUYER_1, name, email, order: 1 }],
    copyRecipients,
    isOrdered: false,
  };
}

/** Loads what earlier logs have written, as a new process would. */
async function loadLog(format) {
  await new Promise((resolve) => setImmediate(resolve));
  const log = new ChangeLog(files, "document", format);
  await log.loadChanges();
  return log;
}

async function recordEdits(format, savedValue, ...edits) {
  const log = await loadLog(format);
  log.rebaseChanges(savedValue);
  for (const edit of edits) log.recordEdit(edit);
  return log;
}

test("restores changed, deleted and added boxes", async () => {
  const saved = buildFields({}, {});
  const edited = { ...buildFields({ x: 0.5 }), markups: [buildMarkup()] };
  await recordEdits(FIELD_LOG_FORMAT, saved, edited);
  const log = await loadLog(FIELD_LOG_FORMAT);
  expect(log.applyChanges(saved)).toEqual(edited);
});

test("restores a page rotation", async () => {
  const saved = buildFields({});
  const edited = { ...saved, rotations: [{ page: 1, degrees: 180 }] };
  await recordEdits(FIELD_LOG_FORMAT, saved, edited);
  const log = await loadLog(FIELD_LOG_FORMAT);
  expect(log.applyChanges(saved)).toEqual(edited);
});

test("a field that changed on the server keeps the server's version", async () => {
  await recordEdits(
    FIELD_LOG_FORMAT,
    buildFields({}, {}),
    buildFields({ x: 0.5 }, { x: 0.5 }),
  );
  const log = await loadLog(FIELD_LOG_FORMAT);
  const saved = buildFields({ x: 0.7 }, {});
  expect(log.applyChanges(saved)).toEqual(buildFields({ x: 0.7 }, { x: 0.5 }));
  expect(log.rebaseChanges(saved)).toEqual({ conflictCount: 1 });
});

test("a save whose response was lost is not a conflict, even if the server normalized it", async () => {
  const typed = buildForm("Maria Okafor", "maria@example.com", [
    "office@example.com",
  ]);
  await recordEdits(
    PARTY_LOG_FORMAT,
    buildForm(""),
    buildForm("\u202aMaria "),
    typed,
  );
  const log = await loadLog(PARTY_LOG_FORMAT);
  expect(log.applyChanges(buildForm("Maria"))).toEqual(typed);
});

test("saving an earlier edit keeps a later one", async () => {
  const [earlier, later] = [buildForm("Mar"), buildForm("Maria")];
  const log = await recordEdits(
    PARTY_LOG_FORMAT,
    buildForm(""),
    earlier,
    later,
  );
  log.recordSave(earlier);
  expect((await loadLog(PARTY_LOG_FORMAT)).applyChanges(earlier)).toEqual(
    later,
  );
});

test("a malformed file loads as an empty log", async () => {
  await files.writeText("document/fields/log.json", "[[");
  expect((await loadLog(FIELD_LOG_FORMAT)).hasChanges()).toBe(false);
});

test("counts each of the agent's unsaved drafts once", async () => {
  for (const directory of [
    "agent-1/document-1/fields",
    "agent-1/document-1/parties",
    "agent-1/document-2/parties",
    "agent-2/document-3/fields",
  ]) {
    await files.writeText(`changes/${directory}/log.json`, "");
  }
  expect(await countUnsavedDrafts(files, "agent-1")).toBe(2);
});
