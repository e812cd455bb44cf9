/* biome-ignore-all lint/suspicious/noUnknownAtRules: Tailwind directives */
@tailwind base;
@tailwind components;
@tailwind utilities;
