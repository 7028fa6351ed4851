export const commentErrorMessages = { comments_off: 'Comments are turned off for this video.' };
