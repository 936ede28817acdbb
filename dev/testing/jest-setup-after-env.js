const { afterEach, beforeEach } = require('@jest/globals');
const { format } = require('node:util');

// A warning from React or React Native fails the test that caused it.
let messages = [];

beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
});
