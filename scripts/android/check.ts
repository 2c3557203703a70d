import { buildBundle, checkBundle } from './bundle';
import { checkModules, generateSpecs } from './codegen';
import { checkContract } from './contract';
import { conclude, MAIN, readTree } from './project';
import { checkReferences } from './references';

const main = readTree(MAIN);
conclude('Each class and resource that is named exists', checkReferences(main));
conclude('Kotlin and the engine agree on fields and events', checkContract(main));
conclude('Each module matches its generated spec', checkModules(main, readTree(generateSpecs())));

const bundle = buildBundle();
conclude(
    `The release bundle holds only the app, in ${bundle.mebibytes.toFixed(2)} MiB of bytecode`,
    checkBundle(bundle),
);
