html {
  height: 100%;
  overflow: hidden;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

body {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * Gives react-native-web's switch (track, thumb, input) the proportions of the iOS control.
 * `div:has(> input)` would restyle a whole subtree whenever any `div` gains or loses a child.
 */
[data-testid='switch'] {
  width: 51px !important;
  height: 31px !important;

  > :first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    box-shadow: none !important;
  }

  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}

/* Light grey in difference mode contrasts with both appearances, and with a sheet's backdrop. */
.status-bar,
.home-indicator {
  position: fixed;
  color: #d2d2d2;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 7% 0 9%;
  font: 15px Pretendard-SemiBold;
}

.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
