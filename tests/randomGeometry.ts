import type { Rect } from "@/api/generated/types.gen";
import { MIN_BOX_SIZE, type Point } from "@/services/fields/geometry";

type RandomSource = (min: number, max: number) => number;

const SEED = 20_240_607;
const CASE_COUNT = 300;

/** Runs `property` many times on a Park-Miller sequence with a fixed seed. */
export function checkProperty(property: (random: RandomSource) => void): void {
  let state = SEED;
  const random: RandomSource = (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state / 2_147_483_647) * (max - min);
  };
  for (let index = 0; index < CASE_COUNT; index += 1) property(random);
}

export function generateRect(random: RandomSource): Rect {
  const w = random(MIN_BOX_SIZE.w, 0.6);
  const h = random(MIN_BOX_SIZE.h, 0.2);
  return { x: random(0, 1 - w), y: random(0, 1 - h), w, h };
}

export function generateDelta(random: RandomSource): Point {
  return { x: random(-1.1, 1.1) ** 3, y: random(-1.1, 1.1) ** 3 };
}
