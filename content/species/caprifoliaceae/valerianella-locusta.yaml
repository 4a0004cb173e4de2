id: 779
scientific_name: Valerianella locusta
author: (L.) Laterr.
synonyms: [Valerianella olitoria]
common_names:
  de: Gewöhnlicher Feldsalat
  de_ch: Echter Ackersalat
  en: Common Cornsalad
levels: [L2, L3, SILVER]
height_cm: [5, 20]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Wiederholt gabelig verzweigt
    en: Repeatedly forked
  - organ: flower
    de: Winzige blassblaue Blüten in endständigen Knäueln
    en: Tiny pale blue flowers in terminal clusters
  - organ: fruit
    de: Früchte rundlich, seitlich abgeflacht, ohne Haarkranz
    en: Fruits roundish, flattened sideways, without a tuft
morphology:
  de: >-
    Aus einer Rosette spateliger, hellgrüner Blätter wächst ein kantiger Stängel, der sich mehrfach
    gabelt. Die gegenständigen, länglichen Stängelblätter sind ganzrandig oder am Grund wenig
    gezähnt. Die nur 2 mm großen, bläulich weißen Blüten sitzen in dichten, von Hochblättern gestützten
    Knäueln. Die linsenförmige Frucht hat einen schwammig verdickten Rücken.
  en: >-
    An angled stem that forks several times grows from a rosette of spoon-shaped, light green
    leaves. The opposite, oblong stem leaves are entire or have a few teeth at the base. The bluish-white
    flowers, just 2 mm across, sit in dense clusters backed by bracts. The lens-shaped fruit has
    a spongy, thickened back.
facts:
  de: >-
    Die Wildform des Nüsslisalats keimt im Herbst, überwintert als Rosette und ist im Frühsommer
    schon vertrocknet. Sie wächst in Rebbergen und an lückigen Böschungen. Sicher bestimmen lassen
    sich die Arten der Gattung nur mit reifen Früchten.
  en: >-
    The wild form of lamb's lettuce germinates in autumn, overwinters as a rosette and has withered
    by early summer. It grows in vineyards and on gappy banks. Species of this genus can be named
    with certainty only from ripe fruits.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, white]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [cyme, head]
  inflorescence_outline: [bunch, ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless, bristly]
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [round, flat]
  fruit_appendage: [none]
  habitat: [arable, ruderal, dry_grassland]
  altitude: [colline]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
