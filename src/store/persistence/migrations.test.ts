import { applyMigrations, getCurrentVersion } from "./migrations";

const MIGRATIONS = [
  { name: "addNote", migrate: state => ({ ...state, note: "" }) },
  { name: "wrapNoteInArray", migrate: ({ note, ...state }) => ({ ...state, notes: [note] }) },
];

it("adds one version for each migration", () => {
  expect(getCurrentVersion(MIGRATIONS)).toBe(3);
});

it.each([
  [1, { id: "a" }, { id: "a", notes: [""] }],
  [2, { id: "a", note: "x" }, { id: "a", notes: ["x"] }],
  [3, { id: "a", notes: ["x"] }, { id: "a", notes: ["x"] }],
])("applies the migrations after stored version %i, in order", (version, state, expected) => {
  expect(applyMigrations(MIGRATIONS, version, state)).toEqual(expected);
});
