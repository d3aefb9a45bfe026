/** V8's flag for a test's database, which is gone before optimising most of its WebAssembly would pay. */
export const SHORT_LIVED_WASM = '--wasm-tiering-budget=100000000';

/** That flag, for a child, if this process has it. The benchmark does not. */
export const inheritedWasmFlags = process.execArgv.filter((flag) => flag === SHORT_LIVED_WASM);
