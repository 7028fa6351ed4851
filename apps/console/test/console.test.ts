/** One test file, so that all suites share one build of the console, one server and one browser. */
import { setUpConsole } from './console-driver';
import './suites/accounts';
import './suites/community';
import './suites/money';
import './suites/review';
import './suites/session';

setUpConsole();
