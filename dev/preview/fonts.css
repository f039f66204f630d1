@font-face {
  font-family: Pretendard-Medium;
  src: url('../../assets/fonts/Pretendard-Medium.otf');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../../assets/fonts/Pretendard-Bold.otf');
}

@font-face {
  font-family: Pretendard-ExtraBold;
  src: url('../../assets/fonts/Pretendard-ExtraBold.otf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
