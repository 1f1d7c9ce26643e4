INSERT INTO public.users (id, email, display_name, language, rating, push_enabled, buzz_email_enabled, check_ins_friends_only, created_at) VALUES
	('4aa27bd3-7b82-4bc8-aaa1-97ed4ada74c1', 'cb840054-d94e-4ec0-996b-94752b655825@example.com', 'Tom Mulder', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('6a1e75d0-5589-4534-9657-59d4811744bc', 'joris@example.com', 'Joris Bakker', 'nl', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('8800e1a8-e658-4a00-94e9-abde71968a56', '2cc09458-9d87-4e58-add2-c2a2d5ffc88a@example.com', 'Élise Dubois', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('e5efb6eb-dfc1-47d0-be38-90f0be3013ce', '69d8c10b-9e9b-41c2-8a62-48bbf889e2eb@example.com', 'Bram Smit', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('a5765c9f-1e44-43fa-8034-a16327d4e4de', 'sanne@example.com', 'Sanne Evers', 'en', 1016, true, true, false, '2027-05-12 08:00:00+00'),
	('cc74b77b-af64-4593-8b4a-6dd1512346c1', 'c7c42a68-4444-4d28-957b-1e9f0b34fd6c@example.com', 'Anouk Visser', 'en', 984, true, true, false, '2027-05-12 08:00:00+00'),
	('ccd0a2c2-2877-41a6-8c1c-d6ea9d31f0c6', '67237ed8-87cc-4c49-92db-d629d203efe1@example.com', 'Lucas Peeters', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('f76f1a39-65fa-42ff-989d-b25cd2fd9c3b', 'dfed37fb-7f86-48f0-8e87-e26623273658@example.com', 'Mila Janssens', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('98d05b8f-6eda-4c70-8d60-e1ff4101402d', '36a3d9e9-acc0-47ce-9387-07b1233d9908@example.com', 'Henk de Groot', 'en', 1000, true, true, false, '2027-05-12 08:00:01+00'),
	('dd9ed297-b556-4030-a130-5edcc405df2f', '4ed00bbd-bab8-4d8a-895e-98c694002b41@example.com', 'Henk de Groot', 'en', 1000, true, true, false, '2027-05-12 08:00:01+00');
INSERT INTO public.locations (id, name, address, postcode, city, country_code, lat, lon, court_count, surface, is_club, status, source_credit, created_by, created_at, club_name, uses_reservations) VALUES
	('f2ccfb39-5691-4103-a841-b587b80f7d22', 'Sarphatipark', 'Sarphatipark 1', '1073 CZ', 'Amsterdam', 'NL', 52.3543, 4.8965, 4, 'gravel', false, 'active', NULL, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-12 08:00:00+00', NULL, false),
	('020450c9-c046-4159-b096-795be9d15422', 'Boulesclub De Amstel', 'Amsteldijk 130', '1073 CZ', 'Amsterdam', 'NL', 52.3543, 4.8965, 4, 'gravel', true, 'active', NULL, NULL, '2027-05-12 08:00:01+00', 'Boulesclub De Amstel', true),
	('da36173f-0f14-4e99-beab-1f533795e0ce', 'Pétanque Oost', 'Amsteldijk 130', '1073 CZ', 'Amsterdam', 'NL', 52.3543, 4.8965, 4, 'gravel', true, 'active', NULL, NULL, '2027-05-12 08:00:01+00', 'Pétanque Oost', true);
INSERT INTO public.access_requests (id, user_id, location_id, club_name, role, status, created_at) VALUES
	('bc5ae22d-2384-4fda-8be6-f52db7ed2711', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 'da36173f-0f14-4e99-beab-1f533795e0ce', 'Pétanque Oost', 'Secretary', 'open', '2027-05-12 08:00:01+00');
INSERT INTO public.audit_entries (id, operator_email, action, subject_id, detail, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'operator@carreau.example', 'sticker_request_shipped', '061ee151-500b-482b-9186-dee12d638b1f', '', '2027-05-12 08:00:00+00');
INSERT INTO public.clubs (id, name, location_id, uses_reservations, slot_minutes, time_zone, needs_setup) VALUES
	('8adb03aa-e6a8-4058-b006-f82c0c8660e6', 'Boulesclub De Amstel', '020450c9-c046-4159-b096-795be9d15422', true, 60, 'Europe/Amsterdam', false),
	('3e50ced0-f836-4b3e-b962-13c53e8a14f2', 'Pétanque Oost', 'da36173f-0f14-4e99-beab-1f533795e0ce', true, 60, 'Europe/Amsterdam', false);
INSERT INTO public.blocked_dates (id, club_id, first_date, last_date, court_ids, reason) VALUES
	('bf508145-f7fc-4c36-91b6-9c731b8150b7', '8adb03aa-e6a8-4058-b006-f82c0c8660e6', '2027-05-20', '2027-05-21', '{cbf363c8-b0e6-4bb8-b6ab-3dc6c8da212a}', 'Maintenance');
INSERT INTO public.blocks (blocker_id, blocked_id, created_at) VALUES
	('a5765c9f-1e44-43fa-8034-a16327d4e4de', 'e5efb6eb-dfc1-47d0-be38-90f0be3013ce', '2027-05-12 08:00:00+00');
INSERT INTO public.groups (id, owner_id, name, created_at) VALUES
	('b66e0a19-567f-4587-b1f2-d4a765c2d078', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 'Colleagues', '2027-05-12 08:00:00+00'),
	('27ea4b6b-4401-42fe-8824-3929ec999c76', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 'Tuesday team', '2027-05-12 08:00:01+00');
INSERT INTO public.buzzes (id, sender_id, group_id, location_id, proposed_at, message, created_at) VALUES
	('01baa121-562d-4252-932f-e001e0c602b4', '6a1e75d0-5589-4534-9657-59d4811744bc', 'b66e0a19-567f-4587-b1f2-d4a765c2d078', 'f2ccfb39-5691-4103-a841-b587b80f7d22', '2027-05-12 17:00:00+00', 'Boules tonight? ☀️', '2027-05-12 08:00:00+00');
INSERT INTO public.buzz_recipients (buzz_id, user_id, reply, delivered_at, read_at, created_at) VALUES
	('01baa121-562d-4252-932f-e001e0c602b4', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', NULL, NULL, NULL, '2027-05-12 08:00:00+00');
INSERT INTO public.check_ins (id, user_id, location_id, at, expires_at) VALUES
	('abacc789-c690-40ce-a2ac-ad487b8bbe80', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 'f2ccfb39-5691-4103-a841-b587b80f7d22', '2027-05-12 08:00:00+00', '2027-05-12 11:00:00+00');
INSERT INTO public.club_admins (club_id, user_id, granted_at) VALUES
	('8adb03aa-e6a8-4058-b006-f82c0c8660e6', '98d05b8f-6eda-4c70-8d60-e1ff4101402d', '2027-05-12 08:00:01+00'),
	('3e50ced0-f836-4b3e-b962-13c53e8a14f2', 'dd9ed297-b556-4030-a130-5edcc405df2f', '2027-05-12 08:00:01+00');
INSERT INTO public.courts (id, location_id, number, label, reservable, archived_at) VALUES
	('ad7df37e-f514-413b-a374-a5c98b127f95', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 1, '1', true, NULL),
	('99acf892-00b7-46e1-b9e9-0b1b9297edab', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 2, '2', true, NULL),
	('62d29818-8c72-4e65-a456-6521093513ec', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 3, '3', true, NULL),
	('0a137a3a-f781-4dfb-9d0d-18a712266436', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 4, '4', true, NULL),
	('cbf363c8-b0e6-4bb8-b6ab-3dc6c8da212a', '020450c9-c046-4159-b096-795be9d15422', 1, '1', true, NULL),
	('19f604cd-6ea6-4b4f-8b9f-30cc3e389089', '020450c9-c046-4159-b096-795be9d15422', 2, '2', true, NULL),
	('216844f5-e634-4766-98df-75fd908f7e4f', '020450c9-c046-4159-b096-795be9d15422', 3, '3', true, NULL),
	('5ce5d6ec-1e93-48ba-8289-71239d33e71c', '020450c9-c046-4159-b096-795be9d15422', 4, '4', true, NULL),
	('07f0e2f2-0f58-4a00-8aa4-465ae1e5bde4', 'da36173f-0f14-4e99-beab-1f533795e0ce', 1, '1', true, NULL),
	('e89d1cf3-453d-41f8-80c2-b26885bf8186', 'da36173f-0f14-4e99-beab-1f533795e0ce', 2, '2', true, NULL),
	('658bd17f-4db8-4114-a4b0-41cd1e8460e8', 'da36173f-0f14-4e99-beab-1f533795e0ce', 3, '3', true, NULL),
	('f6dc0813-ca46-468b-af2f-de4d523fbadc', 'da36173f-0f14-4e99-beab-1f533795e0ce', 4, '4', true, NULL);
INSERT INTO public.games (id, court_id, location_id, format, status, revision, score_a, score_b, created_by, created_at, started_at, ended_at, is_open_lobby, is_format_chosen) VALUES
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 'ad7df37e-f514-413b-a374-a5c98b127f95', 'f2ccfb39-5691-4103-a841-b587b80f7d22', '1v1', 'finished', 2, 13, 8, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:00:00+00', '2027-05-11 08:00:00+00', '2027-05-11 08:32:00+00', false, false),
	('5b0ebf31-4aa7-40df-9e34-95905a475599', 'ad7df37e-f514-413b-a374-a5c98b127f95', 'f2ccfb39-5691-4103-a841-b587b80f7d22', '1v1', 'live', 1, 4, 3, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-12 07:00:00+00', '2027-05-12 07:00:00+00', NULL, false, false),
	('e7232050-4889-4bf2-b231-1c281fd63322', '99acf892-00b7-46e1-b9e9-0b1b9297edab', 'f2ccfb39-5691-4103-a841-b587b80f7d22', '1v1', 'lobby', 2, 0, 0, 'ccd0a2c2-2877-41a6-8c1c-d6ea9d31f0c6', '2027-05-12 08:00:00+00', NULL, NULL, true, false);
INSERT INTO public.ends (game_id, index, client_id, team, points, entered_by, at) VALUES
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 1, '4658f96f-5856-4766-86b1-74a25c58e8bd', 'A', 1, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:04:00+00'),
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 2, '53c7d726-84b7-45dd-a4e9-c42072c20c4d', 'A', 4, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:08:00+00'),
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 3, '3cf9a9a4-16d6-433c-a0f9-160442c613f8', 'B', 2, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:12:00+00'),
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 4, 'dfb8145b-75be-4ea2-898e-68bba32bb575', 'A', 3, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:16:00+00'),
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 5, '0a093c4d-202c-448d-8fbd-5f14e711ca1c', 'B', 3, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:20:00+00'),
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 6, '369c6c95-ec19-4190-be86-d234badd1e96', 'A', 3, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:24:00+00'),
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 7, '365748ae-25c8-441f-9cc0-c4a99ac2be8a', 'B', 3, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:28:00+00'),
	('812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 8, '152c65ab-bed4-4b17-8876-269e2aaab657', 'A', 2, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-11 08:32:00+00'),
	('5b0ebf31-4aa7-40df-9e34-95905a475599', 1, 'defcef23-266d-4c8f-b393-0255b2364efd', 'B', 3, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-12 07:04:00+00'),
	('5b0ebf31-4aa7-40df-9e34-95905a475599', 2, '2867debe-fa9b-400f-bfe1-af3777d19ad4', 'A', 4, 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-12 07:08:00+00');
INSERT INTO public.friendships (id, requester_id, addressee_id, status, created_at) VALUES
	('694ad945-daf4-4157-a58c-de69f01c2d8a', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '6a1e75d0-5589-4534-9657-59d4811744bc', 'accepted', '2027-05-12 08:00:00+00'),
	('50ba6c04-e7c5-441f-bc28-3aff0c1314f5', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '8800e1a8-e658-4a00-94e9-abde71968a56', 'accepted', '2027-05-12 08:00:00+00');
INSERT INTO public.game_commands (game_id, client_id, user_id) VALUES
	('e7232050-4889-4bf2-b231-1c281fd63322', 'join-1', 'ccd0a2c2-2877-41a6-8c1c-d6ea9d31f0c6'),
	('e7232050-4889-4bf2-b231-1c281fd63322', 'join-2', 'f76f1a39-65fa-42ff-989d-b25cd2fd9c3b');
INSERT INTO public.game_players (id, game_id, user_id, location_id, team, rating_before, rating_after, rated_at, joined_at, join_revision, is_active) VALUES
	('8168fb8b-5653-4aa3-985e-bde826058917', '812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 'A', 1000, 1016, '2027-05-11 08:32:00+00', '2027-05-11 08:00:00+00', 0, false),
	('0b905553-d307-48cc-a71c-56f02d8dcee8', '812d5cf3-bef0-4ac2-877a-cb68f94da3ff', 'cc74b77b-af64-4593-8b4a-6dd1512346c1', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 'B', 1000, 984, '2027-05-11 08:32:00+00', '2027-05-11 08:00:00+00', 1, false),
	('93ab24c1-a6d0-4d41-a59b-2942572ef7fc', '5b0ebf31-4aa7-40df-9e34-95905a475599', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 'A', 1016, NULL, NULL, '2027-05-12 07:00:00+00', 0, true),
	('4fdd9e0f-be9f-4577-a072-e436f5909384', '5b0ebf31-4aa7-40df-9e34-95905a475599', 'cc74b77b-af64-4593-8b4a-6dd1512346c1', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 'B', 984, NULL, NULL, '2027-05-12 07:00:00+00', 1, true),
	('61b65408-ec7e-45dc-9972-bfe3d7f0b009', 'e7232050-4889-4bf2-b231-1c281fd63322', 'ccd0a2c2-2877-41a6-8c1c-d6ea9d31f0c6', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 'A', 1000, NULL, NULL, '2027-05-12 08:00:00+00', 0, true),
	('9cf729ec-584a-471d-ae29-e5f85720a3d7', 'e7232050-4889-4bf2-b231-1c281fd63322', 'f76f1a39-65fa-42ff-989d-b25cd2fd9c3b', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 'B', 1000, NULL, NULL, '2027-05-12 08:00:00+00', 1, true);
INSERT INTO public.group_members (group_id, user_id, joined_at) VALUES
	('b66e0a19-567f-4587-b1f2-d4a765c2d078', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-12 08:00:00+00'),
	('b66e0a19-567f-4587-b1f2-d4a765c2d078', '6a1e75d0-5589-4534-9657-59d4811744bc', '2027-05-12 08:00:00+00'),
	('27ea4b6b-4401-42fe-8824-3929ec999c76', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-12 08:00:01+00');
INSERT INTO public.idempotency_keys (user_id, key, resource_type, resource_id, created_at) VALUES
	('a5765c9f-1e44-43fa-8034-a16327d4e4de', '906b187c-46df-4936-a2c6-953b3f59125e', 'check-in', 'abacc789-c690-40ce-a2ac-ad487b8bbe80', '2027-05-12 08:00:00+00'),
	('a5765c9f-1e44-43fa-8034-a16327d4e4de', 'd699249c-78f5-4e73-b703-804d8bc0e74c', 'report', '95cc2881-0fe6-4108-92ff-2231fd3ded93', '2027-05-12 08:00:00+00'),
	('98d05b8f-6eda-4c70-8d60-e1ff4101402d', '2e3cab89-ee7f-42a9-8572-45fdf780f134', 'blocked_dates', 'bf508145-f7fc-4c36-91b6-9c731b8150b7', '2027-05-12 08:00:01+00'),
	('a5765c9f-1e44-43fa-8034-a16327d4e4de', 'stored-key', 'group', '27ea4b6b-4401-42fe-8824-3929ec999c76', '2027-05-12 08:00:01+00');
INSERT INTO public.import_uploads (id, file_name, source_credit, bytes, expires_at) VALUES
	('ed5a91e5-22b6-48c7-8049-719a5353c4af', 'courts.csv', 'Stad Gent', '\x6e616d652c6c61742c6c6f6e0a4369746164656c7061726b2c35312e303337372c332e373139380a', '2027-05-12 10:00:00+00');
INSERT INTO public.leaderboard_entries (location_id, user_id, points, wins, games, reached_at, score_total, end_count) VALUES
	('f2ccfb39-5691-4103-a841-b587b80f7d22', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 4, 1, 1, '2027-05-11 08:32:00+00', 13, 8),
	('f2ccfb39-5691-4103-a841-b587b80f7d22', 'cc74b77b-af64-4593-8b4a-6dd1512346c1', 1, 0, 1, '2027-05-11 08:32:00+00', 8, 8);
INSERT INTO public.reservations (id, court_id, user_id, start, "end", status, cancelled_by, cancellation_reason, created_at) VALUES
	('de98ad4b-0623-40e0-a699-22fe5067a4ba', 'cbf363c8-b0e6-4bb8-b6ab-3dc6c8da212a', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-13 17:00:00+00', '2027-05-13 18:00:00+00', 'booked', NULL, NULL, '2027-05-12 08:00:01+00'),
	('b1f38547-1f9e-4d48-b2fc-b21f57ed6b88', '19f604cd-6ea6-4b4f-8b9f-30cc3e389089', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '2027-05-13 17:00:00+00', '2027-05-13 18:00:00+00', 'cancelled', 'board', 'Club championship', '2027-05-12 08:00:01+00');
INSERT INTO public.notices (id, user_id, reservation_id, read_at, created_at) VALUES
	('685e3010-f524-4b35-bcca-abc0e4c2b455', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 'b1f38547-1f9e-4d48-b2fc-b21f57ed6b88', NULL, '2027-05-12 08:00:01+00');
INSERT INTO public.opening_slots (id, club_id, weekday, start, "end") VALUES
	('04cb5199-3eb3-4677-9a0b-e436f0d74070', '8adb03aa-e6a8-4058-b006-f82c0c8660e6', 0, '13:00:00', '22:00:00'),
	('16c81cc6-9c55-4b9c-9bbc-d6b3000c2ec1', '8adb03aa-e6a8-4058-b006-f82c0c8660e6', 1, '13:00:00', '22:00:00'),
	('db4eaf4b-05d3-4c9e-a9c3-a1c152eb10ac', '8adb03aa-e6a8-4058-b006-f82c0c8660e6', 2, '13:00:00', '22:00:00'),
	('b7c03df6-4304-494b-97ef-e49aa3c33e4b', '8adb03aa-e6a8-4058-b006-f82c0c8660e6', 3, '13:00:00', '22:00:00'),
	('b966ca6e-c74b-4462-9646-0ecc091884fb', '8adb03aa-e6a8-4058-b006-f82c0c8660e6', 4, '13:00:00', '22:00:00'),
	('a4eea17b-84c3-4759-af9f-59d83bdc4cfd', '8adb03aa-e6a8-4058-b006-f82c0c8660e6', 5, '13:00:00', '22:00:00'),
	('f745dc74-2da4-413c-b80e-584879132ed2', '8adb03aa-e6a8-4058-b006-f82c0c8660e6', 6, '13:00:00', '22:00:00'),
	('e71d7b9c-941f-4292-8f79-2f4e62aeb638', '3e50ced0-f836-4b3e-b962-13c53e8a14f2', 0, '13:00:00', '22:00:00'),
	('409a4932-4c74-4be2-8d60-8f3efd9be95b', '3e50ced0-f836-4b3e-b962-13c53e8a14f2', 1, '13:00:00', '22:00:00'),
	('574a3b2b-41ef-49e6-a3d0-b38d935932b1', '3e50ced0-f836-4b3e-b962-13c53e8a14f2', 2, '13:00:00', '22:00:00'),
	('1e336472-54c7-4d3d-abac-11cc10d8a02f', '3e50ced0-f836-4b3e-b962-13c53e8a14f2', 3, '13:00:00', '22:00:00'),
	('d363acc1-7558-4665-9bef-1e466c6153bc', '3e50ced0-f836-4b3e-b962-13c53e8a14f2', 4, '13:00:00', '22:00:00'),
	('7183f18e-bad7-4b28-bf6a-8bbd64506b7f', '3e50ced0-f836-4b3e-b962-13c53e8a14f2', 5, '13:00:00', '22:00:00'),
	('534591d4-84f5-4fac-9bc3-129ef0f9d611', '3e50ced0-f836-4b3e-b962-13c53e8a14f2', 6, '13:00:00', '22:00:00');
INSERT INTO public.operator_sessions (token_hash, email, expires_at) VALUES
	('P7aqrXfUYxMJXyQXNhwQ6iJDnQnQtV1XGz2M-OzkcCU', 'operator@carreau.example', '2027-05-12 20:00:00+00');
INSERT INTO public.sessions (id, user_id, token_hash, last_used_at, created_at) VALUES
	('771203f0-597e-418e-aeeb-ec32a31566ee', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', '3kGT1zL1GFqlInaeBlOt4wvz8VsIg3E6hjbP0_D2Urc', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('4497fb5f-2bbf-4529-8f8d-e89de68e794c', '4aa27bd3-7b82-4bc8-aaa1-97ed4ada74c1', 'LMVanIc852IYJnzblLcFhPLhQb5iQcuh578w1HKZnOA', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('3ead3726-a3b7-43cf-a870-da931b1e8c2e', '6a1e75d0-5589-4534-9657-59d4811744bc', 'UCJQrC3PDnZVBxeEfHWGRtuYQA_P54B85r93956E0RI', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('6c896f78-8310-4f18-b30b-3fb213f9938b', '8800e1a8-e658-4a00-94e9-abde71968a56', 'mqg-dUNYNb-fS-MeaNMtRjRE7uRK6KK1P3cZrW2HP7c', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('ebf1f495-290b-4723-9901-24a720a5fb2d', 'e5efb6eb-dfc1-47d0-be38-90f0be3013ce', 'NUJ1Ti656NyMFXFZDf_ydaglB2YJ14_akyolG32Hx9A', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('165624a3-ec39-4648-9b4f-a7d5f28b716e', 'cc74b77b-af64-4593-8b4a-6dd1512346c1', 'zRJKm-vL_RdtXLS8ZpM4upCw7fY5tE5wRoF9d0Xxyyg', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('54307d45-8136-49d7-82e9-f12c01d4918b', 'ccd0a2c2-2877-41a6-8c1c-d6ea9d31f0c6', 'o1M5_RGwmWto-4zQuX1XxfD-mF04bhE8cJ1U3QRWzEQ', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('d3fcb3f9-36bb-4a3e-a782-128e29f0ab45', 'f76f1a39-65fa-42ff-989d-b25cd2fd9c3b', 'DYJMqITxjUZDQsFDJKhjdACCsLcte4Ktu-QgVpG3n_E', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('748775e7-4d1b-49d8-ad0c-de009e861a7b', '98d05b8f-6eda-4c70-8d60-e1ff4101402d', 'T-XTKYxbZMrVGK2GizOhLUiBXp_yIsiYsAbGP4s7Sag', '2027-05-12 08:00:01+00', '2027-05-12 08:00:01+00'),
	('645ef1d8-f695-4a3a-8d1d-0cae9ee19e61', 'dd9ed297-b556-4030-a130-5edcc405df2f', 'cJCAWdpyf7tv8MM4BzxQXd2wehqYYdwKiXChRN6Zj2U', '2027-05-12 08:00:01+00', '2027-05-12 08:00:01+00');
INSERT INTO public.push_tokens (session_id, value) VALUES
	('771203f0-597e-418e-aeeb-ec32a31566ee', 'stored-push-token');
INSERT INTO public.reports (id, location_id, user_id, reason, comment, resolved_at, created_at) VALUES
	('95cc2881-0fe6-4108-92ff-2231fd3ded93', 'f2ccfb39-5691-4103-a841-b587b80f7d22', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 'wrong_details', 'There are five courts now', NULL, '2027-05-12 08:00:00+00');
INSERT INTO public.sign_in_codes (id, email_hash, ip_hash, code_hash, failed_attempt_count, is_sent, is_used, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'ZoYOo75xOJKqX5pNAuJnKcZI2lEvmxw8wjsr2bVdl78', 'hcRGK8Z7wb0-yelrQK_usjc-S3zziYI4JsSgPR0mGD4', 'Bhg6T40AGGSsY6hIARS-k_ojB95AbnrX_bOKE3v7fug', 0, true, false, '2027-05-12 07:59:00+00'),
	(2, 'EreY8B_txe-xFRRvdEmqhPmaURj3DsY2ah0ftgdNOT0', 'hcRGK8Z7wb0-yelrQK_usjc-S3zziYI4JsSgPR0mGD4', 'SQfxKr6AiAMTtg5NYtUT99EesDpCOkdBEBDxMlwV_A4', 0, true, false, '2027-05-12 07:59:00+00');
INSERT INTO public.sticker_requests (id, user_id, quantity, recipient_name, street, house_number, postcode, city, country_code, status, created_at, shipped_at) VALUES
	('061ee151-500b-482b-9186-dee12d638b1f', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 1, 'Sanne Evers', 'Ceintuurbaan', '12-A', '1072 GH', 'Amsterdam', 'NL', 'shipped', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('e7d6cc93-fa75-4762-9453-bc46b6f3e16f', 'a5765c9f-1e44-43fa-8034-a16327d4e4de', 2, 'Sanne Evers', 'Ceintuurbaan', '12-A', '1072 GH', 'Amsterdam', 'NL', 'requested', '2027-05-12 08:00:01+00', NULL);
INSERT INTO public.stickers (id, code, request_id, court_id, status) VALUES
	('3162bc8b-6b10-40e4-b7ca-da8a248099ee', 'MWJD6FAP37CC', '061ee151-500b-482b-9186-dee12d638b1f', NULL, 'shipped'),
	('affa2609-cd74-4491-8293-d92c3403b822', 'UMHC3KJW7HN7', 'e7d6cc93-fa75-4762-9453-bc46b6f3e16f', NULL, 'unassigned'),
	('7f591b94-9755-4dfe-a91b-ec88ca9b5583', 'UYPYT63KHND3', 'e7d6cc93-fa75-4762-9453-bc46b6f3e16f', NULL, 'unassigned'),
	('c51fc6e8-3322-4433-8741-e968ae1f856c', 'PAM3CPNAE3RR', NULL, 'ad7df37e-f514-413b-a374-a5c98b127f95', 'linked');
SELECT pg_catalog.setval('public.audit_entries_id_seq', 1, true);
SELECT pg_catalog.setval('public.sign_in_codes_id_seq', 2, true);
