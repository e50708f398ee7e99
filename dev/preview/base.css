/* The app selects fonts by PostScript name, as Android and iOS do. */
@font-face {
  font-family: NotoSans-Regular;
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../../assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}

@font-face {
  font-family: NotoSansMono-Regular;
  src: url('../../assets/fonts/NotoSansMono-Regular.ttf');
}

/* Colors of the simulator. They are tinted so that it is not taken for the app. */
:root {
  --page: #252b28;
  --panel: #161a18;
  --control: #232926;
  --control-active: #343c38;
  --text: #f2f5f3;
  --text-secondary: #a7b1ab;
  --accent: #62c268;
  --on-accent: #06210a;
  --warning: #ffb52e;
  --danger: #ff7a72;
  --info: #7dbbff;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
