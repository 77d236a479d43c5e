import { api } from "@nightlife/contract";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { answer, refuse, renderSignedIn, testUser } from "../../../testing";
import { HomePage } from "./HomePage";

const author = testUser({ id: "host", nickname: "Mia" });
const post = { id: "p1", author, text: "Tonight", images: [], likeCount: 4, liked: false, createdAt: author.createdAt };

async function openHome() {
  answer(api.getHome, { hotEvents: [], outings: [], posts: [], next: [] });
  answer(api.listPosts, { items: [post], nextCursor: null });
  await renderSignedIn(<HomePage />);
}
const heart = (name) => screen.findByRole("button", { name });

test("a like shows at once, and goes back if it is refused", async () => {
  let reply;
  answer(api.likePost, () => new Promise((resolve) => (reply = resolve)));
  await openHome();
  fireEvent.press(await heart("Like, 4 likes"));
  await heart("Unlike, 5 likes");
  await act(async () => reply(refuse("not_found")));
  expect(await heart("Like, 4 likes")).toBeTruthy();
  expect(screen.getByText(/It may have been removed/)).toBeTruthy();
});

test("a second tap waits for the first call, and wins", async () => {
  let reply;
  answer(api.likePost, () => new Promise((resolve) => (reply = resolve)));
  const unlike = answer(api.unlikePost, { liked: false, likeCount: 7 });
  await openHome();
  fireEvent.press(await heart("Like, 4 likes"));
  fireEvent.press(await heart("Unlike, 5 likes"));
  await heart("Like, 4 likes");
  expect(unlike).not.toHaveBeenCalled();
  await act(async () => reply({ liked: true, likeCount: 8 }));
  expect(await heart("Like, 7 likes")).toBeTruthy();
});
