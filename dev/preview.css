@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
  user-select: none;
}

#root {
  display: flex;
}

/* Phones overlay their scroll indicators. */
* {
  scrollbar-width: none;
}

/* React Native mirrors `textAlign: 'left'` in right-to-left layouts; react-native-web does not. */
[dir='rtl'] [class*='fdjqy7'] {
  text-align: right;
}

/* On a desktop the body is a phone. Its transform also confines fixed-position modals. */
@media (min-width: 600px) and (hover: hover) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#dcdbe2, #2c2c2e);
  }

  body {
    width: 393px;
    height: min(852px, 100vh);
    border-radius: 24px;
    transform: translateZ(0);
  }
}

/* Stands in for a system alert. */
.alert {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f2f2f6, #2c2c2e);
  font: 13px/18px Inter-Regular;
  text-align: center;
}

.alert::backdrop {
  background: #0006;
}

.alert h2 {
  margin: 20px 16px 4px;
  font: 17px/22px Inter-SemiBold;
}

.alert p {
  margin: 0 16px 20px;
}

.alert button {
  width: 100%;
  height: 44px;
  border: 0;
  border-top: 1px solid light-dark(#c6c6c8, #48484a);
  outline: 0;
  background: none;
  color: light-dark(#0074b0, #2ebdff);
  font: 17px Inter-Regular;
}

.alert button[value='confirm'] {
  color: light-dark(#d70015, #ff6961);
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

textarea:focus {
  outline: 0;
}

/* React Native breaks a word that is longer than its line. */
[role='heading'] {
  min-width: 0;
}

/* React Native never shrinks a flex item by default. */
svg {
  flex-shrink: 0;
}
