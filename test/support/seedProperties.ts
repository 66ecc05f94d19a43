import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.FOOTLIGHT_TEST_SEED ?? 1) });
