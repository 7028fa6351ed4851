create table listings (
  id uuid primary key,
  seller_id uuid not null references users on delete cascade,
  request_hash text not null,
  title text not null,
  price_text text not null,
  image_key text not null,
  external_url text not null,
  -- Set while staff feature the listing in the Shop.
  featured_at timestamptz,
  hidden_at timestamptz,
  removed_at timestamptz,
  created_at timestamptz not null
);
create index on listings (seller_id, created_at, id);
create index on listings (created_at, id);
create index on listings (featured_at, id) where featured_at is not null;
