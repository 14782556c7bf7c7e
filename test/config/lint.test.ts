import type { ESLint } from "eslint";
import { spawnSync } from "node:child_process";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const ESLINT_PATH = path.join(PROJECT_ROOT, "node_modules/eslint/bin/eslint.js");

/** Each statement, and the rule that must report it. */
const VIOLATIONS = [
  ['import "@/dev/standIns/files";', "import/no-restricted-paths"],
  ['import "@/test/support/fakeFiles";', "import/no-restricted-paths"],
  ['import "expo/fetch";', "no-restricted-imports"],
  ["fetch(url);", "no-restricted-globals"],
  ["globalThis.fetch(url);", "no-restricted-properties"],
  ["new XMLHttpRequest();", "no-restricted-globals"],
  ["new WebSocket(url);", "no-restricted-globals"],
  ["Notifications.getExpoPushTokenAsync();", "no-restricted-syntax"],
  ["Notifications.getDevicePushTokenAsync();", "no-restricted-syntax"],
  ["Notifications.addPushTokenListener(listener);", "no-restricted-syntax"],
  ["File.downloadFileAsync(url, directory);", "no-restricted-syntax"],
];

/** Lints all of `VIOLATIONS` as the content of `filePath`, without writing a file. */
function lintViolations(filePath: string) {
  const statements = VIOLATIONS.map(([statement]) => statement);
  const { stdout, stderr } = spawnSync(
    process.execPath,
    [ESLINT_PATH, "--format", "json", "--stdin", "--stdin-filename", filePath],
    { cwd: PROJECT_ROOT, input: statements.join("\n"), encoding: "utf8" },
  );
  if (!stdout) throw new Error(`ESLint produced no report: filePath=${filePath}\n${stderr}`);

  const results: ESLint.LintResult[] = JSON.parse(stdout);
  return results
    .flatMap((result) => result.messages)
    .map(({ line, ruleId }) => ({ statement: statements[line - 1], ruleId }));
}

describe.each(["index.tsx", "app/example.tsx", "services/device/example.ts"])(
  "lint in %s",
  (filePath) => {
    let problems: ReturnType<typeof lintViolations>;

    beforeAll(() => {
      problems = lintViolations(filePath);
    });

    it.each(VIOLATIONS)("rejects %s", (statement, ruleId) => {
      expect(problems).toContainEqual({ statement, ruleId });
    });
  },
);
