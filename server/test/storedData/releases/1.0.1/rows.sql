INSERT INTO public.users (id, email, display_name, language, rating, push_enabled, buzz_email_enabled, check_ins_friends_only, created_at) VALUES
	('7eb9ec0e-ae97-43b7-8287-5e86e16ab802', '0afeb56f-6f1c-4a00-8388-4980c74b2c62@example.com', 'Tom Mulder', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('b3f64a87-558a-460c-af91-13c4678d9e2c', 'joris@example.com', 'Joris Bakker', 'nl', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('956379bf-8a16-412c-a902-bb39f6b43b55', '3d376a53-6df9-40bc-8d2a-8ade84f74398@example.com', 'Élise Dubois', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('e9f2812d-1f3e-4488-9656-32cd31d9fef2', 'd14ce8f7-e9f7-4fca-a79c-0333f7909b39@example.com', 'Bram Smit', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('32a27a99-48a1-4e3f-a8f9-09bf682bb953', 'sanne@example.com', 'Sanne Evers', 'en', 1016, true, true, false, '2027-05-12 08:00:00+00'),
	('ca39f756-144c-41eb-b6a5-e384c044817e', '69dc7b29-4313-4e6b-aa62-b58a76ed4c9e@example.com', 'Anouk Visser', 'en', 984, true, true, false, '2027-05-12 08:00:00+00'),
	('e84ca4f3-b9f7-492a-b24d-19ec3f533e29', '212daf49-5988-457d-8ea4-aa847daf142f@example.com', 'Lucas Peeters', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('e43f2386-599f-4d93-8d46-8b1e1d1f8065', '75ce6ac1-3498-4c21-b72f-3e430dee5aa7@example.com', 'Mila Janssens', 'en', 1000, true, true, false, '2027-05-12 08:00:00+00'),
	('f281e8b0-e140-4492-8c95-006cb73239f5', '845968dc-778d-4856-88e2-0379a33391f0@example.com', 'Henk de Groot', 'en', 1000, true, true, false, '2027-05-12 08:00:01+00'),
	('ca836e33-fc5e-4998-9d10-0ab5e68b27c1', 'bebec1c9-0a60-44ad-8d5f-7d87d4032d6e@example.com', 'Henk de Groot', 'en', 1000, true, true, false, '2027-05-12 08:00:01+00');
INSERT INTO public.locations (id, name, address, postcode, city, country_code, lat, lon, court_count, surface, is_club, status, source_credit, created_by, created_at, club_name, uses_reservations) VALUES
	('1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 'Sarphatipark', 'Sarphatipark 1', '1073 CZ', 'Amsterdam', 'NL', 52.3543, 4.8965, 4, 'gravel', false, 'active', NULL, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-12 08:00:00+00', NULL, false),
	('dfc066a6-6abf-4543-a5e4-364d9bda42c4', 'Boulesclub De Amstel', 'Amsteldijk 130', '1073 CZ', 'Amsterdam', 'NL', 52.3543, 4.8965, 4, 'gravel', true, 'active', NULL, NULL, '2027-05-12 08:00:01+00', 'Boulesclub De Amstel', true),
	('06dd14e8-60e5-4f3b-96c2-ad3e90c5d5a5', 'Pétanque Oost', 'Amsteldijk 130', '1073 CZ', 'Amsterdam', 'NL', 52.3543, 4.8965, 4, 'gravel', true, 'active', NULL, NULL, '2027-05-12 08:00:01+00', 'Pétanque Oost', true);
INSERT INTO public.access_requests (id, user_id, location_id, club_name, role, status, created_at) VALUES
	('1e6a7217-33dd-4228-9db2-1ffc88d9e0aa', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '06dd14e8-60e5-4f3b-96c2-ad3e90c5d5a5', 'Pétanque Oost', 'Secretary', 'open', '2027-05-12 08:00:01+00');
INSERT INTO public.audit_entries (id, operator_email, action, subject_id, detail, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'operator@carreau.example', 'sticker_request_shipped', 'dcbf1347-395c-439f-a3cd-68b17bc4702e', '', '2027-05-12 08:00:00+00');
INSERT INTO public.clubs (id, name, location_id, uses_reservations, slot_minutes, time_zone, needs_setup) VALUES
	('0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 'Boulesclub De Amstel', 'dfc066a6-6abf-4543-a5e4-364d9bda42c4', true, 60, 'Europe/Amsterdam', false),
	('816c5adb-5326-4bb9-bd34-1e125f3b20a0', 'Pétanque Oost', '06dd14e8-60e5-4f3b-96c2-ad3e90c5d5a5', true, 60, 'Europe/Amsterdam', false);
INSERT INTO public.blocked_dates (id, club_id, first_date, last_date, court_ids, reason) VALUES
	('27b71172-6610-47fa-bf72-bdbc219286ee', '0a0b48c6-eeed-4817-9cda-9b5787e24d0c', '2027-05-20', '2027-05-21', '{14e10b10-e684-46fd-98ce-185da81f6cfb}', 'Maintenance');
INSERT INTO public.blocks (blocker_id, blocked_id, created_at) VALUES
	('32a27a99-48a1-4e3f-a8f9-09bf682bb953', 'e9f2812d-1f3e-4488-9656-32cd31d9fef2', '2027-05-12 08:00:00+00');
INSERT INTO public.groups (id, owner_id, name, created_at) VALUES
	('f2bbcc53-6c8e-466e-b5a4-c73f7bce7b4c', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', 'Colleagues', '2027-05-12 08:00:00+00'),
	('1a345088-ea28-4cda-b110-7f71008157ad', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', 'Tuesday team', '2027-05-12 08:00:01+00');
INSERT INTO public.buzzes (id, sender_id, group_id, location_id, proposed_at, message, created_at) VALUES
	('0e73e4fd-c0cc-4fae-ab64-ce694719d5fa', 'b3f64a87-558a-460c-af91-13c4678d9e2c', 'f2bbcc53-6c8e-466e-b5a4-c73f7bce7b4c', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', '2027-05-12 17:00:00+00', 'Boules tonight? ☀️', '2027-05-12 08:00:00+00');
INSERT INTO public.buzz_recipients (buzz_id, user_id, reply, delivered_at, read_at, created_at) VALUES
	('0e73e4fd-c0cc-4fae-ab64-ce694719d5fa', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', NULL, NULL, NULL, '2027-05-12 08:00:00+00');
INSERT INTO public.check_ins (id, user_id, location_id, at, expires_at, unit_vector, grid_x, grid_y, layer) VALUES
	('10b71f0e-85cb-4160-90f2-9f5ac058e564', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', '2027-05-12 08:00:00+00', '2027-05-12 11:00:00+00', '(0.6085478893075549, 0.05213351058774306, 0.7918027301627076)', 8616801, 5514841, 'all');
INSERT INTO public.club_admins (club_id, user_id, granted_at) VALUES
	('0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 'f281e8b0-e140-4492-8c95-006cb73239f5', '2027-05-12 08:00:01+00'),
	('816c5adb-5326-4bb9-bd34-1e125f3b20a0', 'ca836e33-fc5e-4998-9d10-0ab5e68b27c1', '2027-05-12 08:00:01+00');
INSERT INTO public.courts (id, location_id, number, label, reservable, archived_at) VALUES
	('593e81b5-3b66-4795-a4d5-995d70608970', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 1, '1', true, NULL),
	('0c65fbad-a873-4101-9ebe-08f984a744b0', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 2, '2', true, NULL),
	('bce4e4a3-2917-4101-95a3-c2507bec82d3', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 3, '3', true, NULL),
	('aed5409a-c1fe-4e4a-a2f8-26b5d3dcc857', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 4, '4', true, NULL),
	('14e10b10-e684-46fd-98ce-185da81f6cfb', 'dfc066a6-6abf-4543-a5e4-364d9bda42c4', 1, '1', true, NULL),
	('52f87c55-a971-4a23-a99a-a2bce0ba58a2', 'dfc066a6-6abf-4543-a5e4-364d9bda42c4', 2, '2', true, NULL),
	('8944874f-644a-4bb2-a589-c14322bd07e8', 'dfc066a6-6abf-4543-a5e4-364d9bda42c4', 3, '3', true, NULL),
	('1749b2a7-db88-459b-9b8f-f7d368b1d05a', 'dfc066a6-6abf-4543-a5e4-364d9bda42c4', 4, '4', true, NULL),
	('779ed0e2-caf7-4d99-bad5-964aa1fb51b0', '06dd14e8-60e5-4f3b-96c2-ad3e90c5d5a5', 1, '1', true, NULL),
	('576656d2-87f3-4687-bd6c-be34b87c0e6c', '06dd14e8-60e5-4f3b-96c2-ad3e90c5d5a5', 2, '2', true, NULL),
	('0ab0021c-ac61-4e8f-a014-7a293803addd', '06dd14e8-60e5-4f3b-96c2-ad3e90c5d5a5', 3, '3', true, NULL),
	('51db7cfe-1cb9-44e2-a622-159ad4f27891', '06dd14e8-60e5-4f3b-96c2-ad3e90c5d5a5', 4, '4', true, NULL);
INSERT INTO public.games (id, court_id, location_id, format, status, revision, score_a, score_b, created_by, created_at, started_at, ended_at, is_open_lobby, is_format_chosen) VALUES
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', '593e81b5-3b66-4795-a4d5-995d70608970', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', '1v1', 'finished', 2, 13, 8, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:00:00+00', '2027-05-11 08:00:00+00', '2027-05-11 08:32:00+00', false, false),
	('87f4b267-2a57-4546-87c3-95c99c535656', '593e81b5-3b66-4795-a4d5-995d70608970', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', '1v1', 'live', 1, 4, 3, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-12 07:00:00+00', '2027-05-12 07:00:00+00', NULL, false, false),
	('71784249-d5c6-4295-afd5-f5b8ce50a0b8', '0c65fbad-a873-4101-9ebe-08f984a744b0', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', '1v1', 'lobby', 2, 0, 0, 'e84ca4f3-b9f7-492a-b24d-19ec3f533e29', '2027-05-12 08:00:00+00', NULL, NULL, true, false);
INSERT INTO public.ends (game_id, index, client_id, team, points, entered_by, at) VALUES
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 1, '1ebe26fe-6078-4618-8620-43ebadb44af9', 'A', 1, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:04:00+00'),
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 2, '75812895-91f9-418a-9302-4aab429e6026', 'A', 4, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:08:00+00'),
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 3, '102bd4b5-f642-4acf-b1ee-9c583fc8f7ba', 'B', 2, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:12:00+00'),
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 4, '8d232ad4-6db8-43bc-80b2-8572baf340e2', 'A', 3, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:16:00+00'),
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 5, 'd3d855ac-fd32-438b-ab5d-85ac46f4dc0e', 'B', 3, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:20:00+00'),
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 6, '14756f8c-f759-435e-b461-ee7db961c5d5', 'A', 3, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:24:00+00'),
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 7, 'eebf18cd-f073-4ffd-9b49-242940b5f7e9', 'B', 3, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:28:00+00'),
	('e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 8, '1e82aabc-f2ad-44f5-a972-0b32ad71fb7b', 'A', 2, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-11 08:32:00+00'),
	('87f4b267-2a57-4546-87c3-95c99c535656', 1, '2a0a57ec-2dc3-4bc7-a753-7d66492d2c8d', 'B', 3, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-12 07:04:00+00'),
	('87f4b267-2a57-4546-87c3-95c99c535656', 2, '0f6fb0e5-87ed-49b0-8038-e0cf9ede3cf6', 'A', 4, '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-12 07:08:00+00');
INSERT INTO public.friendships (id, requester_id, addressee_id, status, created_at) VALUES
	('1f937fcf-96b1-4b2b-a12c-bde1fe76eb4e', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', 'b3f64a87-558a-460c-af91-13c4678d9e2c', 'accepted', '2027-05-12 08:00:00+00'),
	('060bb12a-c2e1-4c54-9dd6-076a9a94c4d4', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '956379bf-8a16-412c-a902-bb39f6b43b55', 'accepted', '2027-05-12 08:00:00+00');
INSERT INTO public.game_commands (game_id, client_id, user_id) VALUES
	('71784249-d5c6-4295-afd5-f5b8ce50a0b8', 'join-1', 'e84ca4f3-b9f7-492a-b24d-19ec3f533e29'),
	('71784249-d5c6-4295-afd5-f5b8ce50a0b8', 'join-2', 'e43f2386-599f-4d93-8d46-8b1e1d1f8065');
INSERT INTO public.game_players (id, game_id, user_id, location_id, team, rating_before, rating_after, rated_at, joined_at, join_revision, is_active) VALUES
	('ac0956dc-6abe-4312-9cb7-358b79dbdac7', 'e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 'A', 1000, 1016, '2027-05-11 08:32:00+00', '2027-05-11 08:00:00+00', 0, false),
	('d69ed43c-ad7c-435d-ad18-6db49e8f6dec', 'e0ba97dd-a51e-4ba9-9c25-87ef8fecfcd9', 'ca39f756-144c-41eb-b6a5-e384c044817e', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 'B', 1000, 984, '2027-05-11 08:32:00+00', '2027-05-11 08:00:00+00', 1, false),
	('4f1ae54e-72bc-402d-ab9f-0604b98cf631', '87f4b267-2a57-4546-87c3-95c99c535656', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 'A', 1016, NULL, NULL, '2027-05-12 07:00:00+00', 0, true),
	('715c7e18-70a3-44f2-9eb9-4393fc49b067', '87f4b267-2a57-4546-87c3-95c99c535656', 'ca39f756-144c-41eb-b6a5-e384c044817e', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 'B', 984, NULL, NULL, '2027-05-12 07:00:00+00', 1, true),
	('f537dba2-c570-49e3-bf12-ca593c8e5ed9', '71784249-d5c6-4295-afd5-f5b8ce50a0b8', 'e84ca4f3-b9f7-492a-b24d-19ec3f533e29', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 'A', 1000, NULL, NULL, '2027-05-12 08:00:00+00', 0, true),
	('f55fcf2e-fc63-4875-a229-ad55b6a51d93', '71784249-d5c6-4295-afd5-f5b8ce50a0b8', 'e43f2386-599f-4d93-8d46-8b1e1d1f8065', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 'B', 1000, NULL, NULL, '2027-05-12 08:00:00+00', 1, true);
INSERT INTO public.group_members (group_id, user_id, joined_at) VALUES
	('f2bbcc53-6c8e-466e-b5a4-c73f7bce7b4c', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-12 08:00:00+00'),
	('f2bbcc53-6c8e-466e-b5a4-c73f7bce7b4c', 'b3f64a87-558a-460c-af91-13c4678d9e2c', '2027-05-12 08:00:00+00'),
	('1a345088-ea28-4cda-b110-7f71008157ad', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-12 08:00:01+00');
INSERT INTO public.idempotency_keys (user_id, key, resource_type, resource_id, created_at) VALUES
	('32a27a99-48a1-4e3f-a8f9-09bf682bb953', '146dccf7-f788-475f-bc79-825d395ba3be', 'check-in', '10b71f0e-85cb-4160-90f2-9f5ac058e564', '2027-05-12 08:00:00+00'),
	('32a27a99-48a1-4e3f-a8f9-09bf682bb953', '0cf2ff19-fde0-4b90-a14d-871d08ef0a07', 'report', 'bf31d0c6-8303-411d-b086-51e89e5aaa4a', '2027-05-12 08:00:00+00'),
	('f281e8b0-e140-4492-8c95-006cb73239f5', 'bd9cc0b0-2ddb-4d40-92e8-8f202db01b29', 'blocked_dates', '27b71172-6610-47fa-bf72-bdbc219286ee', '2027-05-12 08:00:01+00'),
	('32a27a99-48a1-4e3f-a8f9-09bf682bb953', 'stored-key', 'group', '1a345088-ea28-4cda-b110-7f71008157ad', '2027-05-12 08:00:01+00');
INSERT INTO public.import_uploads (id, file_name, source_credit, bytes, expires_at) VALUES
	('c4c54643-6517-4075-a6d2-2cafc16abad3', 'courts.csv', 'Stad Gent', '\x6e616d652c6c61742c6c6f6e0a4369746164656c7061726b2c35312e303337372c332e373139380a', '2027-05-12 10:00:00+00');
INSERT INTO public.leaderboard_entries (location_id, user_id, points, wins, games, reached_at, score_total, end_count) VALUES
	('1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', 4, 1, 1, '2027-05-11 08:32:00+00', 13, 8),
	('1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', 'ca39f756-144c-41eb-b6a5-e384c044817e', 1, 0, 1, '2027-05-11 08:32:00+00', 8, 8);
INSERT INTO public.reservations (id, court_id, user_id, start, "end", status, cancelled_by, cancellation_reason, created_at) VALUES
	('5fc7bab6-7aeb-4064-ab31-5cbdbd35a353', '14e10b10-e684-46fd-98ce-185da81f6cfb', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-13 17:00:00+00', '2027-05-13 18:00:00+00', 'booked', NULL, NULL, '2027-05-12 08:00:01+00'),
	('0218a1d7-e28e-4203-af38-57bf5227f1ba', '52f87c55-a971-4a23-a99a-a2bce0ba58a2', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '2027-05-13 17:00:00+00', '2027-05-13 18:00:00+00', 'cancelled', 'board', 'Club championship', '2027-05-12 08:00:01+00');
INSERT INTO public.notices (id, user_id, reservation_id, read_at, created_at) VALUES
	('3fbc60b0-4127-493c-9f66-8df881eae426', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', '0218a1d7-e28e-4203-af38-57bf5227f1ba', NULL, '2027-05-12 08:00:01+00');
INSERT INTO public.opening_slots (id, club_id, weekday, start, "end") VALUES
	('e95efa9e-e530-4a09-9a4f-dabe455ba8ab', '0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 0, '13:00:00', '22:00:00'),
	('51916ad4-0e18-4e2a-9455-654a68f10628', '0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 1, '13:00:00', '22:00:00'),
	('caa31fb0-649d-4bea-a488-37a619294942', '0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 2, '13:00:00', '22:00:00'),
	('80318fb7-9ffe-4cfc-a91f-c449453e454c', '0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 3, '13:00:00', '22:00:00'),
	('f5fba8a9-7862-4ece-a35c-d9d0f49e8426', '0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 4, '13:00:00', '22:00:00'),
	('2bbadd2e-bc91-4df8-a97a-392c6cc4360c', '0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 5, '13:00:00', '22:00:00'),
	('c46696b5-25d6-4570-a5f7-d9cec26e807b', '0a0b48c6-eeed-4817-9cda-9b5787e24d0c', 6, '13:00:00', '22:00:00'),
	('8eda44d3-772a-40c4-80ae-1109181f22d6', '816c5adb-5326-4bb9-bd34-1e125f3b20a0', 0, '13:00:00', '22:00:00'),
	('6488d04a-e604-4e94-a11f-3a6b367a57ae', '816c5adb-5326-4bb9-bd34-1e125f3b20a0', 1, '13:00:00', '22:00:00'),
	('b65e03fa-d385-4ff9-9bc4-174633d01188', '816c5adb-5326-4bb9-bd34-1e125f3b20a0', 2, '13:00:00', '22:00:00'),
	('5df053d5-9ba4-4ab6-b644-7dca62d476b9', '816c5adb-5326-4bb9-bd34-1e125f3b20a0', 3, '13:00:00', '22:00:00'),
	('17180eda-5d50-4ef7-8610-484c2d8fcf6f', '816c5adb-5326-4bb9-bd34-1e125f3b20a0', 4, '13:00:00', '22:00:00'),
	('6728ee4e-3f94-4ad5-a7f4-c8a9b7a5c9e5', '816c5adb-5326-4bb9-bd34-1e125f3b20a0', 5, '13:00:00', '22:00:00'),
	('9dbbcc6b-a765-4b37-a6f2-5a55f03e936b', '816c5adb-5326-4bb9-bd34-1e125f3b20a0', 6, '13:00:00', '22:00:00');
INSERT INTO public.operator_sessions (token_hash, email, expires_at) VALUES
	('gGjoCe4f9ND3mFh4RleulV1LI8tCyUucrBmeLt02x_Q', 'operator@carreau.example', '2027-05-12 20:00:00+00');
INSERT INTO public.sessions (id, user_id, token_hash, last_used_at, created_at) VALUES
	('42ba11c4-dac4-4289-af0a-a8bbcb73226a', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', 'jlc2gej3REzkESrhLyX2YdFDETmXuLYGhAZvhLsA0LA', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('bd196e7c-d217-4fad-8b56-972b8a209a12', '7eb9ec0e-ae97-43b7-8287-5e86e16ab802', 't121dJ4-AhBKXoVADbo4ECySrOmTTfvxJWUvxaIuQ2w', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('04fb6384-878f-406c-9a0b-de6c2d4cf26d', 'b3f64a87-558a-460c-af91-13c4678d9e2c', 'nxShDYEL6lF-9y1U681E4gyres2sT_5UWBOgidfpALc', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('da2f66fc-29b2-491b-bea3-1a070e54edd9', '956379bf-8a16-412c-a902-bb39f6b43b55', 'oc8T7lRqXBuCg3tof8l0YN3E7v5Qx_zw6uQPr7K2dIo', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('d3552673-2fef-46d4-b456-f2e752899f52', 'e9f2812d-1f3e-4488-9656-32cd31d9fef2', 'eSFrFCmjJYp5RIJcUOdy6O4JCIuuS2IFXzFq_t8Vpc8', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('3abdc24a-3ddb-485a-9bdc-f9acaba59b86', 'ca39f756-144c-41eb-b6a5-e384c044817e', 'WbirSXnGB06xVb-YRn3godoVCfHbK3LMf_rtIF8SFt8', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('cd620e7f-56be-4cc1-8bb5-7fd42d428727', 'e84ca4f3-b9f7-492a-b24d-19ec3f533e29', 'ZDSUbUajhkvK10Ds6cocVA-1HC0Pso9tpzzoO6j8qe4', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('ed6e177a-1543-433f-b02f-c9d79b7922a6', 'e43f2386-599f-4d93-8d46-8b1e1d1f8065', 'Vp7MfpSMWYjRexDFMDVx_uE3hCd9ihpX10b7SamOiWg', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('6a543865-99bd-412a-899a-02ee3b195952', 'f281e8b0-e140-4492-8c95-006cb73239f5', '8ur6ugdR_xJrDG_s0pYeEe62uClt4JZPBzlbIo9qhvU', '2027-05-12 08:00:01+00', '2027-05-12 08:00:01+00'),
	('0c0af8a6-c51d-4599-a6ef-a3713a3367ba', 'ca836e33-fc5e-4998-9d10-0ab5e68b27c1', 'M8_axkc1Ked9ZsWjnfboYW8xzWFYJ_IxFwKeHDg1Mmg', '2027-05-12 08:00:01+00', '2027-05-12 08:00:01+00');
INSERT INTO public.push_tokens (session_id, value) VALUES
	('42ba11c4-dac4-4289-af0a-a8bbcb73226a', 'stored-push-token');
INSERT INTO public.reports (id, location_id, user_id, reason, comment, resolved_at, created_at) VALUES
	('bf31d0c6-8303-411d-b086-51e89e5aaa4a', '1eb63d48-a7eb-4912-b17d-ac750b2b9a9d', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', 'wrong_details', 'There are five courts now', NULL, '2027-05-12 08:00:00+00');
INSERT INTO public.sign_in_codes (id, email_hash, ip_hash, code_hash, failed_attempt_count, is_sent, is_used, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'ZoYOo75xOJKqX5pNAuJnKcZI2lEvmxw8wjsr2bVdl78', 'hcRGK8Z7wb0-yelrQK_usjc-S3zziYI4JsSgPR0mGD4', 'Bhg6T40AGGSsY6hIARS-k_ojB95AbnrX_bOKE3v7fug', 0, true, false, '2027-05-12 07:59:00+00'),
	(2, 'EreY8B_txe-xFRRvdEmqhPmaURj3DsY2ah0ftgdNOT0', 'hcRGK8Z7wb0-yelrQK_usjc-S3zziYI4JsSgPR0mGD4', 'SQfxKr6AiAMTtg5NYtUT99EesDpCOkdBEBDxMlwV_A4', 0, true, false, '2027-05-12 07:59:00+00');
INSERT INTO public.sticker_requests (id, user_id, quantity, recipient_name, street, house_number, postcode, city, country_code, status, created_at, shipped_at) VALUES
	('dcbf1347-395c-439f-a3cd-68b17bc4702e', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', 1, 'Sanne Evers', 'Ceintuurbaan', '12-A', '1072 GH', 'Amsterdam', 'NL', 'shipped', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00'),
	('01d02dcb-1113-441b-aec7-54f594f055d1', '32a27a99-48a1-4e3f-a8f9-09bf682bb953', 2, 'Sanne Evers', 'Ceintuurbaan', '12-A', '1072 GH', 'Amsterdam', 'NL', 'requested', '2027-05-12 08:00:01+00', NULL);
INSERT INTO public.stickers (id, code, request_id, court_id, status) VALUES
	('49c104e7-c384-4b9e-9f04-4742f77c0058', 'NNNHMF3UUWJC', 'dcbf1347-395c-439f-a3cd-68b17bc4702e', NULL, 'shipped'),
	('357327d1-6050-45c8-8730-d027fd46aa8c', '4FJY4HFFFCPP', '01d02dcb-1113-441b-aec7-54f594f055d1', NULL, 'unassigned'),
	('c0834cc5-e6dd-42bd-a932-07c463331cb3', '6HT9RK9TTFHA', '01d02dcb-1113-441b-aec7-54f594f055d1', NULL, 'unassigned'),
	('e9b31d88-c609-4700-900a-2ad30cc2dfa3', 'FPR4HDMUW3MF', NULL, '593e81b5-3b66-4795-a4d5-995d70608970', 'linked');
SELECT pg_catalog.setval('public.audit_entries_id_seq', 1, true);
SELECT pg_catalog.setval('public.sign_in_codes_id_seq', 2, true);
