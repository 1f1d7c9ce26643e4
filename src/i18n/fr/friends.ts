import type english from '../en/friends';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
