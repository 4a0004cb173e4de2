# The mock exam of each level. A plant earns species_points for its name, or genus_points for the
# genus alone, plus family_points. is_practice marks a format whose official values are not all
# known; the unknown values follow the lowest exam of the same certificate.

# Swiss 200: 50 points, 40 to pass, 45 for a distinction; 90 s a plant.
- level_code: L1
  question_count: 20
  time_limit_seconds: 1800
  species_points: 2
  genus_points: 1
  family_points: 0.5
  pass_percent: 80
  distinction_percent: 90
  accepts_german_names: false
  is_practice: false

- level_code: L2
  question_count: 20
  time_limit_seconds: 1800
  species_points: 2
  genus_points: 1
  family_points: 0.5
  pass_percent: 80
  distinction_percent: 90
  accepts_german_names: false
  is_practice: true

# Swiss 600: only the 60 s a plant is known.
- level_code: L3
  question_count: 20
  time_limit_seconds: 1200
  species_points: 2
  genus_points: 1
  family_points: 0.5
  pass_percent: 80
  distinction_percent: 90
  accepts_german_names: false
  is_practice: true

# BANU Bronze: the points are inferred from published totals, which give none for the genus alone.
- level_code: BRONZE
  question_count: 20
  time_limit_seconds: 2700
  species_points: 2
  genus_points: 0
  family_points: 0.5
  pass_percent: 80
  distinction_percent: 90
  accepts_german_names: true
  is_practice: false

# BANU Silver: the 32 listed plants only, at the Bronze time per plant.
- level_code: SILVER
  question_count: 32
  time_limit_seconds: 4320
  species_points: 2
  genus_points: 0
  family_points: 0.5
  pass_percent: 80
  distinction_percent: 90
  accepts_german_names: true
  is_practice: true
