/* A font is requested only once an element uses it. Licences: fonts/ and assets/fonts/. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("../fonts/Inter-Regular.woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("../fonts/Inter-SemiBold.woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url("../fonts/Inter-Bold.woff2");
}

@font-face {
  font-family: "Dancing Script";
  font-weight: 400;
  font-display: block;
  src: url("../fonts/DancingScript-Medium.ttf");
}

@font-face {
  font-family: Caveat;
  font-weight: 400;
  font-display: block;
  src: url("../fonts/Caveat-Medium.woff2");
}
