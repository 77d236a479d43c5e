import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import { navigationRoot } from "../../navigation/go";
import { renderSignedIn } from "../../testing";
import { confirm } from "../feedback";
import { AboveKeyboard } from "./keyboard";
import { Sheet } from "./Sheet";

const Stack = createNativeStackNavigator();
const sheet = <Sheet visible title="Add an item" onClose={() => {}} />;

test("a question over a sheet can be answered, and on iOS is no second modal", async () => {
  await renderSignedIn(sheet);
  let answer;
  act(() => void (answer = confirm({ title: "So much?", confirmLabel: "Add it" })));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 1 : 2);
  fireEvent.press(screen.getByText("Add it"));
  expect(await answer).toBe(true);
});

test("a sheet doesn't cover a page that a notification opens, and is there again on return", async () => {
  await renderSignedIn(
    <NavigationContainer ref={navigationRoot}>
      <Stack.Navigator>
        <Stack.Screen name="Table">{() => sheet}</Stack.Screen>
        <Stack.Screen name="Thread">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigationRoot.navigate("Thread"));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  act(() => navigationRoot.goBack());
  expect(screen.getByText("Add an item")).toBeOnTheScreen();
});

test.each([
  [0, 0],
  [300, 266],
])("a keyboard %i high lifts a view with 34 to spare by %i", async (keyboard, paddingBottom) => {
  useReanimatedKeyboardAnimation().height.get.mockReturnValue(-keyboard);
  await renderSignedIn(<AboveKeyboard testID="chat" inset={34} />);
  expect(screen.getByTestId("chat")).toHaveAnimatedStyle({ paddingBottom });
});
