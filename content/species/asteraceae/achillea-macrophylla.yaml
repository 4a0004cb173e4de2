id: 8
scientific_name: Achillea macrophylla
author: L.
synonyms: []
common_names:
  de: Großblättrige Schafgarbe
  de_ch: Grossblättrige Schafgarbe
  en: Large-leaved Yarrow
levels: [L3]
height_cm: [30, 100]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: >-
      Blätter groß, fiederschnittig, mit breit lanzettlichen, eingeschnitten gesägten Abschnitten
    en: Leaves large, deeply pinnate, with broad, jaggedly serrate segments
  - organ: flower
    de: Lockere Doldenrispe, Köpfchen mit fünf bis acht Zungen
    en: Loose corymb, heads with five to eight rays
morphology:
  de: >-
    Die aufrechte Hochstaude hat dünne, im Umriss eiförmige Blätter mit jederseits vier bis sechs
    lanzettlichen, scharf und ungleich gesägten Abschnitten; die oberen fließen am Grund zusammen.
    Die lang gestielten, etwa 12 mm breiten Köpfchen bilden eine lockere Doldenrispe. Zungen und
    Scheibe sind weißlich, die Hüllblätter braun gesäumt.
  en: >-
    This tall, erect perennial has thin leaves, ovate in outline, with four to six lanceolate,
    sharply and unevenly serrate segments on each side; the upper segments merge at the base.
    Long-stalked heads about 12 mm wide form a loose corymb. Both rays and disc are whitish, and
    the bracts are bordered brown.
facts:
  de: >-
    Im feuchten Halbschatten der Grünerlengebüsche muss sie kein Wasser sparen und leistet sich
    breite, weiche Blattflächen. Ohne Blüten würde man sie kaum für eine Schafgarbe halten; macrophylla
    heißt großblättrig.
  en: >-
    In the moist half shade of green alder scrub it has no need to save water and can afford broad,
    soft blades. Without flowers few would take it for a yarrow; macrophylla means large-leaved.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [up_to_8]
  involucre_rows: [overlapping]
  involucre_tips: [dark]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [celery_like]
  leaf_margin: [serrate, double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [half_shade]
