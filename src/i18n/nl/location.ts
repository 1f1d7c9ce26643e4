import type english from '../en/location';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
