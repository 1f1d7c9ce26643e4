import type english from '../en/games';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
