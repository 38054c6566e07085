@font-face {
  font-family: Poppins-Regular;
  src: url('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
}
@font-face {
  font-family: FontAwesome6Free-Solid;
  font-display: block;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #80808066 transparent;
}
