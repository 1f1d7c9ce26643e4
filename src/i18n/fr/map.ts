import type english from '../en/map';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
