import { createSignBySchema, listSignByChoices } from "./signBy";

const MORNING = new Date(2027, 0, 10, 9, 12);
const EVENING = new Date(2027, 0, 10, 20, 0);

test("the choices are local times in ascending order", () => {
  expect(listSignByChoices(MORNING).map(({ date }) => date)).toEqual([
    new Date(2027, 0, 10, 11, 15),
    new Date(2027, 0, 10, 21),
    new Date(2027, 0, 11, 12),
    new Date(2027, 0, 11, 17),
    new Date(2027, 0, 13, 17),
  ]);
});

test("tonight is not offered late in the evening", () => {
  expect(listSignByChoices(EVENING).map(({ label }) => label)).not.toContain(
    "Tonight, 9 PM",
  );
});

test("a deadline after the links expire is refused", () => {
  const { error } = createSignBySchema(MORNING).safeParse(
    new Date(2027, 0, 25),
  );
  expect(error?.issues[0].message).toContain("14 days");
});
