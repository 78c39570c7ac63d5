import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse, type PlistObject } from 'plist';

export function readPropertyList(...pathSegments: string[]): PlistObject {
  return parse(readFileSync(path.join(...pathSegments), 'utf8')) as PlistObject;
}

/** A library's default text names `$(PRODUCT_NAME)` and gives no purpose, which App Review rejects. */
export function assertUsageTexts(infoPlist: Record<string, unknown>, keys: string[]): void {
  for (const key of keys) {
    const text = infoPlist[key];
    assert.ok(typeof text === 'string' && text.length > 0, `${key} is missing`);
    assert.doesNotMatch(text, /PRODUCT_NAME|wants to/, `${key} has a library's default text`);
  }
}
