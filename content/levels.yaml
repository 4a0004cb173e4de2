# species_count is checked against the species files; `florula content set-level` updates it.
# Every species of a level must also belong to the level named by contained_in.
- code: L1
  certificate_name: Bellis
  species_count: 200
  contained_in: L2
  is_approximate: false
- code: L2
  certificate_name: Iris
  species_count: 400
  contained_in: L3
  is_approximate: false
- code: L3
  certificate_name: Dryas
  species_count: 600
  is_approximate: false
- code: BRONZE
  certificate_name: BANU Bronze
  species_count: 275
  contained_in: SILVER
  is_approximate: true
- code: SILVER
  certificate_name: BANU Silver
  species_count: 550
  is_approximate: true
