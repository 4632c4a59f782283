import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { sortBy } from '../../src/core/collections';
import { findBundlePath, listModulePaths, PLATFORMS } from '../exportedBundles';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { readJsonFile } from '../readJsonFile';

export const LICENSES_PATH = path.join(PROJECT_DIRECTORY, 'src/screens/documents/licenses.json');

const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const manifestSchema = z.object({ name: z.string(), license: z.string() });

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

/** Parts that ship inside a package whose license file covers only its own code. */
const EMBEDDED_LICENSES: PackageLicense[] = [
  {
    name: 'Material Design Icons (font)',
    license: 'Apache-2.0',
    text: 'Copyright Pictogrammers. Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0',
  },
  {
    name: 'MMKV (native library)',
    license: 'BSD-3-Clause',
    text: 'Copyright THL A29 Limited, a Tencent company. Licensed under the BSD 3-Clause License: https://github.com/Tencent/MMKV/blob/master/LICENSE.TXT',
  },
];

/** Joins the lines of each paragraph, so that the text wraps at the width of a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readPackageLicense(packageDirectory: string): PackageLicense {
  const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
  const { name, license } = manifestSchema.parse(
    readJsonFile(path.join(directory, 'package.json')),
  );
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));
  return {
    name,
    license,
    text: texts.join('\n\n') || `${name} is distributed under the ${license} license.`,
  };
}

/** Returns the license of each package that has a module in an exported phone bundle. */
export function collectLicenses(): PackageLicense[] {
  const modulePaths = PLATFORMS.map(findBundlePath).flatMap(listModulePaths);
  const packageDirectories = new Set(
    modulePaths.flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []),
  );
  const licenses = [...packageDirectories].sort().map(readPackageLicense);
  const licenseByName = new Map(
    [...licenses, ...EMBEDDED_LICENSES].map((license) => [license.name, license]),
  );
  return sortBy([...licenseByName.values()], ({ name }) => name.toLowerCase());
}
