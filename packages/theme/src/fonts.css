@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("../assets/fonts/Inter-Regular.ttf") format("truetype");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("../assets/fonts/Inter-SemiBold.ttf") format("truetype");
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url("../assets/fonts/Inter-Bold.ttf") format("truetype");
}
