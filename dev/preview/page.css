@font-face {
  font-family: Figtree-Light;
  src: url("/fonts/Figtree-Light.ttf");
}

@font-face {
  font-family: Figtree-Regular;
  src: url("/fonts/Figtree-Regular.ttf");
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url("/fonts/Figtree-SemiBold.ttf");
}

@font-face {
  font-family: Fraunces-Regular;
  src: url("/fonts/Fraunces-Regular.ttf");
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

body {
  margin: 0;
  background: #ebe4da;
  font-family: Figtree-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  box-sizing: border-box;
  height: 100vh;
  padding: 0 24px;
}

@media (max-width: 760px) {
  #root {
    flex-direction: column;
    height: auto;
    padding: 16px 8px;
  }
}
