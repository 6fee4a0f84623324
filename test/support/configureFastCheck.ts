import fc from 'fast-check';

// Fixed, so that runs are reproducible. Set PROPERTY_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20261020) });
