import type english from '../en/rules';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
