.date-time-picker {
  position: relative;
  padding: 0 12px;
  border-radius: 12px;
  font:
    15px / 44px Pretendard-SemiBold,
    system-ui;
  white-space: nowrap;

  &:focus-within {
    outline-style: solid;
    outline-width: 2px;
  }

  > input {
    position: absolute;
    inset: 0;
    box-sizing: border-box;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}
