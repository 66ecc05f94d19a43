export interface Review {
  id: string;
  bookingId: string;
  authorId: string;
  /** Null once the author's account is deleted. */
  authorName: string | null;
  entertainerId: string;
  rating: number;
  text: string;
  reply: string | null;
  createdAt: Date;
}

export interface ReviewsCollections {
  reviews: Review;
}
