import { pick } from "@react-native-documents/picker";
import { Share } from "react-native";
import { createDeviceFiles } from "./createDeviceFiles";

const mockContentsByPath = new Map();

jest.mock("@dr.pogodin/react-native-fs", () => ({
  TemporaryDirectoryPath: "/tmp/",
  writeFile: async (path, contents) => mockContentsByPath.set(path, contents),
  readFile: async path => mockContentsByPath.get(path),
  stat: async path => ({ size: mockContentsByPath.get(path).length }),
  unlink: async path => mockContentsByPath.delete(path),
}));
jest.mock("@react-native-documents/picker", () => ({
  pick: jest.fn(),
  types: { json: "public.json", plainText: "public.plain-text" },
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: error => "code" in error,
}));

let files;

function stubPickedFile(name, contents) {
  pick.mockImplementationOnce(async () => {
    mockContentsByPath.set(`/tmp/Inbox/${name}`, contents);
    return [{ uri: `file:///tmp/Inbox/${encodeURIComponent(name)}` }];
  });
}

beforeEach(() => {
  mockContentsByPath.clear();
  files = createDeviceFiles();
});

describe("shareTextFile", () => {
  it("shares the URL of a file that holds the contents", async () => {
    let shared;
    jest.spyOn(Share, "share").mockImplementation(async ({ url }) => {
      shared = { url, contents: mockContentsByPath.get("/tmp/My journey.json") };
      return { action: Share.sharedAction };
    });

    await files.shareTextFile("My journey.json", "{}");

    expect(shared).toEqual({ url: "file:///tmp/My%20journey.json", contents: "{}" });
  });

  it.each([
    ["sharedAction", "shared"],
    ["dismissedAction", "cancelled"],
  ])("maps %s to %s", async (action, expected) => {
    jest.spyOn(Share, "share").mockResolvedValue({ action });

    expect(await files.shareTextFile("journey.json", "{}")).toBe(expected);
  });

  it("removes the file even if sharing fails", async () => {
    jest.spyOn(Share, "share").mockRejectedValue(new Error("No presenter"));

    await expect(files.shareTextFile("journey.json", "{}")).rejects.toThrow("No presenter");
    expect(mockContentsByPath.size).toBe(0);
  });
});

describe("pickFile", () => {
  it("returns the size and text of a file with a percent-encoded URL", async () => {
    stubPickedFile("Résumé 100%.json", "{}");

    const file = await files.pickFile();

    expect(file.sizeBytes).toBe(2);
    expect(await file.readText()).toBe("{}");
  });

  it("removes the copy once it is read", async () => {
    stubPickedFile("journey.json", "{}");

    await (await files.pickFile()).readText();

    expect(mockContentsByPath.size).toBe(0);
  });

  it("returns the same text from a second read", async () => {
    stubPickedFile("journey.json", "{}");
    const file = await files.pickFile();

    await file.readText();

    expect(await file.readText()).toBe("{}");
  });

  it("removes an unread copy at the next pick", async () => {
    stubPickedFile("first.json", "{}");
    stubPickedFile("second.json", "{}");

    await files.pickFile();
    await files.pickFile();

    expect([...mockContentsByPath.keys()]).toEqual(["/tmp/Inbox/second.json"]);
  });

  it("returns null if the user cancels", async () => {
    pick.mockRejectedValueOnce({ code: "OPERATION_CANCELED" });

    expect(await files.pickFile()).toBeNull();
  });

  it("rejects with any other error", async () => {
    pick.mockRejectedValueOnce({ code: "NULL_PRESENTER" });

    await expect(files.pickFile()).rejects.toEqual({ code: "NULL_PRESENTER" });
  });
});
