import { useNavigation } from "@react-navigation/native";

/** Returns a handler that closes the calling screen. The second tap of a double tap does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
