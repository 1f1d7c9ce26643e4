import type english from '../en/buzz';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
