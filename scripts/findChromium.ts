import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { loadEnvironment, SetupError } from '@haulgate/backend/core/settings';

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = loadEnvironment();
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const path = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find((candidate) =>
    existsSync(candidate),
  );
  if (!path)
    throw new SetupError(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.',
    );
  return path;
}
