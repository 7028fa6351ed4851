import { setUpTestServer } from '../test-server';
import { defineStorageTests } from './storage-suite';

setUpTestServer();
defineStorageTests();
