import { readdirSync, readFileSync } from 'node:fs';

import packageManifest from '../../package.json';

const SPEC_DIRECTORY = 'src/adapters/specs';
const moduleNames = readdirSync(SPEC_DIRECTORY).map((name) => name.replace(/^Native|\.ts$/g, ''));

const readText = (filePath: string) => readFileSync(filePath, 'utf8');

function matchNames(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(([, name]) => name!);
}

/** Each method of a spec, with the Objective-C selector that codegen gives it. */
function parseSpecMethods(spec: string) {
  return [...spec.matchAll(/^ {2}(\w+)\(([^)]*)\): (Promise)?/gm)].map(
    ([, name, parameters, promise]) => {
      const labels = matchNames(parameters!, /(\w+)\??:/g);
      if (promise) labels.push('resolve', 'reject');
      const selector = labels.length === 0 ? name! : `${[name, ...labels.slice(1)].join(':')}:`;
      return { name: name!, selector };
    },
  );
}

/** Maps the selector of each instance method to its body. */
function parseObjectiveCMethods(source: string) {
  return new Map(
    [...source.matchAll(/^- \([^)]+\)([^{]+)\{\n(.*?)^\}/gms)].map(([, signature, body]) => [
      signature!.match(/\w+:(?=\s*\()/g)?.join('') ?? signature!.trim(),
      body!,
    ]),
  );
}

/** Matches an Objective-C message to the `@objc` Swift function `name`, label by label. */
function createMessagePattern(swiftSource: string, name: string) {
  const declaration = new RegExp(`@objc public func ${name}\\((.*?)\\)( -> [^{]+)? \\{`, 's');
  const parameters = declaration.exec(swiftSource)?.[1];
  if (parameters === undefined) throw new Error(`no @objc Swift function named ${name}`);
  if (parameters === '') return new RegExp(`\\[_\\w+ ${name}\\]`);

  const labels = matchNames(parameters, /(?:^|,)\s*(\w+)(?: \w+)?:/g);
  // An unlabeled first parameter keeps Swift from adding "With…" to the selector.
  expect(labels[0]).toBe('_');
  return new RegExp(`\\[_\\w+ ${[name, ...labels.slice(1)].join(':.*\\s')}:`, 's');
}

it('registers a provider for each spec', () => {
  expect(packageManifest.codegenConfig.ios.modulesProvider).toEqual(
    Object.fromEntries(moduleNames.map((name) => [name, `RCT${name}`])),
  );
});

describe.each(moduleNames)('%s', (moduleName) => {
  const directory = `ios/Inkset/Modules/${moduleName.replace('Inkset', '')}`;
  const spec = readText(`${SPEC_DIRECTORY}/Native${moduleName}.ts`);
  const objectiveCSource = readText(`${directory}/RCT${moduleName}.mm`);
  const swiftSource = readText(`${directory}/${moduleName}.swift`);
  const objectiveCMethods = parseObjectiveCMethods(objectiveCSource);

  it('has the name that the spec looks up', () => {
    const [expectedName] = matchNames(spec, /getEnforcing<Spec>\('(\w+)'\)/g);

    expect(objectiveCSource).toContain(`return @"${expectedName}";`);
  });

  it('reaches Swift through SwiftInterface.h', () => {
    expect(objectiveCSource).toContain('#import "../SwiftInterface.h"');
  });

  it('emits exactly the events of the spec', () => {
    const emittedEvents = new Set(matchNames(objectiveCSource, / emitOn(\w+)/g));

    expect(emittedEvents).toEqual(new Set(matchNames(spec, /readonly on(\w+):/g)));
  });

  it.each(parseSpecMethods(spec))('forwards $selector to Swift', ({ name, selector }) => {
    expect(objectiveCMethods.get(selector)).toMatch(createMessagePattern(swiftSource, name));
  });
});

it('exposes no Swift class whose superclass SwiftInterface.h does not import', () => {
  const superclasses = readdirSync('ios/Inkset', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.swift'))
    .flatMap((filePath) =>
      matchNames(readText(`ios/Inkset/${filePath}`), /^(?:public )?(?:final )?class \w+: (\w+)/gm),
    );

  expect(new Set(superclasses)).toEqual(new Set(['NSObject', 'UIResponder']));
});
