export const FONT_FILES = {
  Figtree400: require('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  Figtree600: require('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  Figtree700: require('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
};
