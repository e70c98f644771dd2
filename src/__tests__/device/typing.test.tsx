import { fireEvent } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { launch, screen, tap, within } from "../support/app";

jest.mock("react-native-keyboard-controller", () => {
  const { ScrollView, View } = require("react-native");
  return {
    ...require("react-native-keyboard-controller/jest"),
    KeyboardAwareScrollView: props => <ScrollView {...props} />,
    KeyboardStickyView: props => <View {...props} />,
  };
});

test("Save rises with the keyboard, and the field being typed in stays clear of it", async () => {
  await launch({ url: "/staff/new" });
  const footer = screen.UNSAFE_getByType(KeyboardStickyView);
  expect(within(footer).getByRole("button", { name: "Save" })).toBeOnTheScreen();
  fireEvent(footer.children[0], "layout", { nativeEvent: { layout: { height: 130 } } });
  const form = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1);
  expect(form.props.bottomOffset).toBeGreaterThan(130);
});

test("a screen reader hears why a form was not saved", async () => {
  await launch({ url: "/staff/new" });
  await tap("Save");
  const [error] = screen.getByRole("alert").children;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error);
});
