import type english from '../en/history';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
