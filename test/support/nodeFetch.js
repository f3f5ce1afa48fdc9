// Under Jest, Expo's fetch has no native module and returns no body. Firebase reads these globals on import.
import { runInThisContext } from 'node:vm';

Object.assign(globalThis, runInThisContext('({ fetch, Headers, Request, Response })'));
