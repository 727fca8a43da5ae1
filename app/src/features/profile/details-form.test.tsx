import { detailsForm } from "./details-form";

test("an audience that the form holds as undefined counts as not chosen", () => {
  const audiences = { bio: undefined, city: "connections", religion: undefined };
  expect(detailsForm.parse({ bio: "Hi", audiences }).audiences).toStrictEqual({
    city: "connections",
  });
  expect(detailsForm.safeParse({ religion: "Quaker", audiences }).error?.issues).toMatchObject([
    { code: "custom", path: ["audiences", "religion"] },
  ]);
});
