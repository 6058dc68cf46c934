import { returnToPresent } from './time';

afterEach(returnToPresent);
