@import '../global.css';

@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}
