import type english from '../en/club';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
