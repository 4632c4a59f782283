import { configureGlobal } from 'fast-check';

// A fixed seed gives every run of a property test the same inputs.
configureGlobal({ seed: 19011 });
