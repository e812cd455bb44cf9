export type Haptics = {
  playLight(): void;
  playSuccess(): void;
  playError(): void;
};
